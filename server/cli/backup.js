import { existsSync } from "node:fs";
import { backUp, NOTHING_TO_BACK_UP } from "../backup/backUp.js";
import { openDatabase } from "../db/index.js";
import { readHost } from "../settings/host.js";

async function backUpTo(file, { force }) {
  const host = readHost();
  if (!host.databaseUrl && !existsSync(host.dataDir)) throw new Error(NOTHING_TO_BACK_UP);
  // Not migrated, so that a newly installed release can back up what the old one is still serving.
  const db = await openDatabase(host, { asItIs: true });

  const interruption = new AbortController();
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => interruption.abort());
  const rowCount = await backUp(db, file, { replace: force, signal: interruption.signal }).finally(db.close);
  console.log(
    `Backed up ${rowCount.toLocaleString("en-US")} rows to ${file}. It holds students' data: keep it private.`,
  );
}

export default function define(command) {
  command
    .description("write the whole database, photos included, to a file; the server may keep running")
    .argument("<file>", "the file to write")
    .option("--force", "replace the file if it exists")
    .action(backUpTo);
}
