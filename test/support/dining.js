import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { scratchFolder } from "./command.js";
import { startTestServer } from "./server.js";

/** A test server whose halls read CSV files. `publish(hallId, lines)` writes one and runs its import. */
export async function startDining(halls) {
  const folder = scratchFolder();
  const fileOf = (hallId) => join(folder, `${hallId}.csv`);
  const diningHalls = halls.map((hall) => ({ ...hall, format: "csv", url: fileOf(hall.id) }));
  const server = await startTestServer({ settings: { diningHalls } });

  return {
    ...server,
    async publish(hallId, lines) {
      await writeFile(fileOf(hallId), lines.join("\n"));
      return server.runJob(`import:menus:${hallId}`);
    },
  };
}
