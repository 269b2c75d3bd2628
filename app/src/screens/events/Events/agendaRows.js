import { foldDay } from "../../../../../domain/eventAgenda";

function cardRows(date, entries, columns) {
  const rows = [];
  for (let at = 0; at < entries.length; at += columns) {
    rows.push({ kind: "cards", date, columns, entries: entries.slice(at, at + columns) });
  }
  return rows;
}

/**
 * Flattens `[date, entries]` pairs into a list's rows: a heading, cards, and one row for what is folded.
 * @param {string[]} options.openDates - The days whose fold has been opened
 * @param {boolean} options.folds - False shows every entry as a card
 */
export function agendaRows(days, { columns, openDates, folds }) {
  const rows = days.flatMap(([date, entries]) => {
    const { leading, folded } = foldDay(entries);
    const heading = { kind: "heading", date, count: entries.length };
    // A fold of one saves nothing, and a day must not be only a fold.
    if (!folds || folded.length < 2 || (leading.length === 0 && days.length === 1)) {
      return [heading, ...cardRows(date, [...leading, ...folded], columns)];
    }
    const open = openDates.includes(date);
    const fold = { kind: "fold", date, entries: folded, open };
    return [heading, ...cardRows(date, leading, columns), fold, ...(open ? cardRows(date, folded, columns) : [])];
  });
  // Keys go by position, so that a change of filter refills the cards on screen instead of building new ones.
  const counts = { heading: 0, cards: 0, fold: 0 };
  return rows.map((row) => Object.assign(row, { key: row.kind + counts[row.kind]++ }));
}
