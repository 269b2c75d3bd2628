// A backup is gzipped JSON, one value a line: a header, then for each table `{ table, columns }` and an array for each
// row, and last `{ end: true }`. Values are in PostgreSQL's text form. Gzip's checksum covers all of it.
import { randomUUID } from "node:crypto";
import { createReadStream, createWriteStream, existsSync, renameSync, rmSync } from "node:fs";
import { pipeline as pipe } from "node:stream";
import { pipeline } from "node:stream/promises";
import { constants, createGunzip, createGzip } from "node:zlib";

const FORMAT = "belltower-backup";
const END = JSON.stringify({ end: true });
// Nearly all of a backup is photos in hex, where looking for repeats only costs time and space.
const ZIP_OPTIONS = { strategy: constants.Z_HUFFMAN_ONLY, chunkSize: 256 * 1024 };

const REASONS = {
  ENOENT: "there is no such file or folder",
  EISDIR: "it is a folder",
  EACCES: "permission is denied",
  ENOSPC: "the disk is full",
};
const cannot = (verb, file, { code }) => new Error(`Cannot ${verb} ${file}: ${REASONS[code] ?? code}.`);

async function* framed(header, lines) {
  yield `${JSON.stringify({ format: FORMAT, ...header })}\n`;
  for await (const line of lines) yield `${line}\n`;
  yield `${END}\n`;
}

/** The file gets its name only once all of it is on the disk. */
export async function writeBackupFile(file, { header, lines, replace, signal }) {
  function refuseToReplace() {
    if (!replace && existsSync(file))
      throw new Error(`${file} exists, and was left as it is. Pass --force to replace it.`);
  }

  refuseToReplace();
  const draft = `${file}.${randomUUID()}.partial`;
  try {
    const output = createWriteStream(draft, { flags: "wx", mode: 0o600, flush: true });
    await pipeline(framed(header, lines), createGzip(ZIP_OPTIONS), output, { signal });
    refuseToReplace();
    renameSync(draft, file);
  } catch (error) {
    if (existsSync(draft)) rmSync(draft);
    if (signal?.aborted) throw new Error(`The backup was interrupted, so ${file} was not written.`);
    throw error.syscall ? cannot("write", file, error) : error;
  }
}

async function* readLines(file) {
  // The pipeline's error also reaches the loop below.
  const text = pipe(createReadStream(file), createGunzip(ZIP_OPTIONS), () => {}).setEncoding("utf8");
  let unfinished = "";
  for await (const chunk of text) {
    const lines = chunk.split("\n");
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop();
    yield* lines;
  }
}

/** Reads a backup to its end, and resolves to its header if all of it is sound. */
export async function checkBackupFile(file) {
  const notABackup = new Error(`${file} is not a Belltower backup.`);
  const damaged = new Error(`${file} is cut short or damaged. Use another copy.`);
  let first;
  let last;
  try {
    for await (last of readLines(file)) first ??= last;
  } catch (error) {
    if (error.syscall) throw cannot("read", file, error);
    throw error.message === "incorrect header check" && !first ? notABackup : damaged;
  }
  if (!first?.startsWith(`{"format":"${FORMAT}"`)) throw notABackup;
  if (last !== END) throw damaged;
  return JSON.parse(first);
}

/** Yields `{ table, columns, rows }`, where `rows` are about `size` characters' worth of one table's lines. */
export async function* readBatches(file, size) {
  let heading;
  let rows = [];
  let length = 0;
  for await (const line of readLines(file)) {
    const isRow = line.startsWith("[");
    if (isRow) {
      rows.push(line);
      length += line.length;
    }
    if (rows.length > 0 && (!isRow || length >= size)) {
      yield { ...heading, rows };
      [rows, length] = [[], 0];
    }
    if (!isRow) heading = JSON.parse(line);
  }
}
