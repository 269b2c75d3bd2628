// `npm start`. Nothing here may import a package until the packages are installed.
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { ensureInstalled } from "../scripts/install.js";

try {
  const { values } = parseArgs({ options: { settings: { type: "string" } } });
  ensureInstalled(fileURLToPath(new URL("..", import.meta.url)));
  const { launch } = await import("./launch.js");
  await launch(values.settings);
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exit(1);
}
