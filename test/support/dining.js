import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startTestServer } from "./server.js";

/** A test server whose halls read CSV files. `publish(hallId, lines)` writes one and runs its import. */
export async function startDining(halls) {
  const folder = await mkdtemp(join(tmpdir(), "belltower-menus-"));
  const fileOf = (hallId) => join(folder, `${hallId}.csv`);
  const diningHalls = halls.map((hall) => ({ ...hall, format: "csv", url: fileOf(hall.id) }));
  const server = await startTestServer({ settings: { diningHalls } });

  return {
    ...server,
    async publish(hallId, lines) {
      await writeFile(fileOf(hallId), lines.join("\n"));
      return server.runJob(`import:menus:${hallId}`);
    },
    async close() {
      await server.close();
      await rm(folder, { recursive: true });
    },
  };
}
