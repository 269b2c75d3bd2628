import { existsSync } from "node:fs";
import { backUp, NOTHING_TO_BACK_UP } from "../backup/backUp.js";
import { openDatabase } from "../db/index.js";
import { databaseName, readHost } from "../settings/host.js";
import { abortOnSignal } from "./signals.js";

async function backUpTo(file, { force }) {
  const host = readHost();
  if (!host.databaseUrl && !existsSync(host.dataDir)) throw new Error(NOTHING_TO_BACK_UP);
  // Not migrated, so that a newly installed release can back up what the old one is still serving.
  const db = await openDatabase(host, { asItIs: true });

  const signal = abortOnSignal("The backup was interrupted.");
  const rowCount = await backUp(db, file, { replace: force, signal }).finally(db.close);
  console.log(`Backed up ${rowCount.toLocaleString("en-US")} rows from ${databaseName(host)} to ${file}.`);
  console.log("It holds students' data: keep it private.");
}

export default function define(command) {
  command
    .description("write the whole database, photos included, to a file; the server may keep running")
    .argument("<file>", "the file to write")
    .option("--force", "replace the file if it exists")
    .action(backUpTo);
}
