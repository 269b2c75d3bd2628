#!/usr/bin/env node
import { createRequire } from "node:module";
import { Command } from "commander";

// Each file's default export describes its command on the Commander command that it is given.
const COMMANDS = ["init", "serve", "import", "preview", "moderator", "doctor", "backup", "restore"];

const { description, version } = createRequire(import.meta.url)("../../package.json");
const program = new Command("belltower")
  .description(description)
  .version(version)
  .option("--settings <file>", "the campus's settings file", "belltower.json")
  .configureHelp({ showGlobalOptions: true })
  .configureOutput({ outputError: (text, write) => write(`${text.trim().replaceAll("\n", " ")}\n`) });

// Loading only the command that was asked for keeps each one quick to start.
const asked = COMMANDS.filter((name) => name === process.argv[2]);
for (const name of asked.length > 0 ? asked : COMMANDS) {
  const { default: define } = await import(`./${name}.js`);
  define(program.command(name));
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${error.message.replace(/\s*\n\s*/g, " ")}`);
  process.exit(1);
}
