// `npm run openapi`
import { writeFileSync } from "node:fs";
import { format, resolveConfig } from "prettier";
import { describeApi, REFERENCE_FILE } from "./document.js";

const style = { ...(await resolveConfig(REFERENCE_FILE)), parser: "json" };
writeFileSync(REFERENCE_FILE, await format(JSON.stringify(describeApi()), style));
