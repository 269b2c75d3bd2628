import { parse } from "csv-parse/sync";
import { FeedError } from "../FeedError.js";
import { readHeader } from "./csvColumns.js";

const DELIMITERS = [",", ";", "\t", "|"];
const ROWS_ABOVE_HEADER = 20;
const MOST_ROWS = 50_000;
const LONGEST_ROW = 50_000;

function records(text, options) {
  return parse(text, {
    bom: true,
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    record_delimiter: ["\r\n", "\n", "\r"],
    max_record_size: LONGEST_ROW,
    on_record: (cells, { lines }) => ({ line: lines, cells: cells.map((cell) => cell.trim()) }),
    ...options,
  });
}

/** Finds the delimiter and the header row, under any title rows. Gives the `columns` and the `{line, cells}` below. */
export function readTable(text) {
  if (/^\s*<(!doctype|html)/i.test(text)) throw new FeedError("Expected a CSV file, but got a web page.");
  if (text.startsWith("PK\u0003")) throw new FeedError("This is a spreadsheet workbook. Save it as CSV first.");
  if (text.includes("\ufffd") || text.includes("\0")) {
    throw new FeedError('The file is not UTF-8 text. Save it again as "CSV UTF-8".');
  }

  const [header] = DELIMITERS.flatMap((delimiter) =>
    records(text.slice(0, LONGEST_ROW), { delimiter, to: ROWS_ABOVE_HEADER, skip_records_with_error: true }).map(
      (record) => ({ ...record, delimiter, columns: readHeader(record.cells) }),
    ),
  )
    .filter(({ columns }) => "name" in columns.fields)
    .sort((a, b) => b.columns.recognized - a.columns.recognized);
  if (!header)
    throw new FeedError('No header row was found. The dishes need a column headed "Name", "Dish" or "Item".');

  const isHeaderAgain = ({ cells }) => cells.join() === header.cells.join();
  const body = wholeFile(text, header.delimiter).filter(
    (record) => record.line > header.line && !isHeaderAgain(record),
  );
  dropThousandsPoints(body, header);
  return { columns: header.columns, body };
}

/** Where spreadsheets write 2,5 and so part cells with semicolons, they write 1.250 for over a thousand. */
function dropThousandsPoints(body, { columns, delimiter }) {
  const positions = columns.nutrients.map(({ position }) => position);
  const someAmountHas = (pattern) => body.some(({ cells }) => positions.some((at) => pattern.test(cells[at])));
  const usesDecimalCommas = someAmountHas(/\d,\d\d?(?!\d)/) || (delimiter === ";" && !someAmountHas(/\.\d\d?(?!\d)/));
  if (!usesDecimalCommas) return;
  for (const { cells } of body) {
    for (const at of positions) cells[at] &&= cells[at].replace(/^([1-9]\d{0,2})\.(?=\d{3}(?!\d))/, "$1");
  }
}

function wholeFile(text, delimiter) {
  let all;
  try {
    all = records(text, { delimiter, to: MOST_ROWS + 1 });
  } catch (cause) {
    throw new FeedError(`The CSV file is damaged. ${cause.message.slice(0, 200)}.`, { cause });
  }
  if (all.length > MOST_ROWS) throw new FeedError("The CSV file has more than 50,000 rows.");
  return all;
}
