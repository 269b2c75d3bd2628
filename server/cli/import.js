import { setTimeout as wait } from "node:timers/promises";
import { listCounts } from "../../domain/sources.js";
import { openDatabase } from "../db/index.js";
import { applySourceSettings, sourceJob } from "../imports/jobs.js";
import { listSources } from "../imports/sources.js";
import { runJob } from "../jobs/runJob.js";
import { readHostOf } from "../settings/host.js";
import { readSettings } from "../settings/index.js";
import { abortOnSignal } from "./signals.js";

async function runInTurn(db, job, signal) {
  let outcome = await runJob(db, job, { signal });
  if (!outcome) console.log("  Another process is importing it. Waiting for that to finish...");
  while (!outcome) outcome = await wait(1000, undefined, { signal }).then(() => runJob(db, job, { signal }));
  signal.throwIfAborted();
  return outcome;
}

/** Resolves to the error, if there was one. */
async function importSource(context, source, signal) {
  const began = performance.now();
  const { result, error } = await runInTurn(context.db, sourceJob(context, source), signal);
  if (error) {
    console.log(`  ${source.entry.id}: failed, and nothing was changed. ${error.message}`);
    return error;
  }
  const counts = listCounts(result.counts).map(({ figure, label }) => `${figure} ${label}`);
  console.log(`  ${source.entry.id}: ${counts.join(", ")} (${((performance.now() - began) / 1000).toFixed(1)} s)`);
  for (const warning of result.warnings) console.log(`  warning: ${warning}`);
}

async function importAll(options, command) {
  const settings = readSettings(command.optsWithGlobals().settings);
  const sources = listSources(settings);
  const context = { settings, db: await openDatabase(readHostOf(settings)) };
  // An interrupted run gives up its lease, so that the next one need not wait for it to lapse.
  const signal = abortOnSignal("The import was interrupted.");

  const failures = [];
  try {
    await applySourceSettings(context);
    for (const [index, source] of sources.entries()) {
      console.log(`[${index + 1}/${sources.length}] Importing ${source.entry.name}...`);
      const error = await importSource(context, source, signal);
      if (error) failures.push(`${source.entry.name}: ${error.message}`);
    }
  } finally {
    await context.db.close();
  }
  if (sources.length === 0)
    console.log("There is nothing to import: the settings have no eventSources or diningHalls.");
  if (failures.length > 0)
    throw new Error(`${failures.length} of ${sources.length} sources failed. ${failures.join(" ")}`);
}

export default function define(command) {
  command.description("import every calendar and dining hall now").action(importAll);
}
