const evidenceKey = ({ copy, messages }) => JSON.stringify([copy, messages]);

/**
 * One case for each reported thing: its first report, with all its `reports`, and as `versions` one report for
 * each different copy that was kept.
 */
export function groupIntoCases(openReports) {
  const byTarget = new Map();
  for (const report of openReports) byTarget.set(report.targetId, [...(byTarget.get(report.targetId) ?? []), report]);

  return [...byTarget.values()].map((reports) => ({
    ...reports[0],
    reports,
    versions: [...new Map(reports.map((report) => [evidenceKey(report), report])).values()],
  }));
}
