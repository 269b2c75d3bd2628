import { createInterface } from "node:readline";

/** Questions on the terminal. Answers may also be piped in, one a line. */
export function openDialogue() {
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  // Unlike question(), the iterator keeps lines that arrive before they are asked for.
  const lines = terminal[Symbol.asyncIterator]();

  /** Asks until `accept(answer)` stops throwing, and resolves to its result. */
  async function ask(question, { fallback = "", accept = (answer) => answer } = {}) {
    for (;;) {
      const prompt = `${question}${fallback && ` [${fallback}]`}: `;
      terminal.setPrompt(prompt);
      process.stdout.write(prompt);
      const { value, done } = await lines.next();
      if (done)
        throw new Error(`There was no answer to "${question}", so nothing was written. See: belltower init --help`);
      try {
        return await accept(value.trim() || fallback);
      } catch (error) {
        console.log(`  ${error.message}`);
      }
    }
  }

  return { ask, close: () => terminal.close() };
}
