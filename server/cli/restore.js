import { checkBackupFile } from "../backup/file.js";
import { restore } from "../backup/restore.js";
import { openDatabase } from "../db/index.js";
import { refuseIfNewer } from "../db/migrate.js";
import { databaseName, readHost } from "../settings/host.js";

async function restoreFrom(file, { force }) {
  const host = readHost();
  const header = await checkBackupFile(file);
  refuseIfNewer(file, header.migrations);

  const db = await openDatabase(host, { exclusive: true, asItIs: true });
  const { rowCount, leftOut } = await restore(db, file, { header, replace: force }).finally(db.close);
  console.log(`Restored ${rowCount.toLocaleString("en-US")} rows, as of ${header.madeAt}, to ${databaseName(host)}.`);
  if (leftOut.length > 0) console.error(`Left out, since no migration makes them: ${leftOut.join(", ")}.`);
}

export default function define(command) {
  command
    .description("fill the database from a backup, all or nothing; stop the server first")
    .argument("<file>", "a file that backup wrote, with this release or an older one")
    .option("--force", "replace everything that the database holds")
    .action(restoreFrom);
}
