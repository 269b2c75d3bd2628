import assert from "node:assert/strict";
import { readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { localHost } from "../../dev/launch.js";
import { assertFitForPublic, readHost } from "../../server/settings/host.js";
import { parseSettings, readSettings } from "../../server/settings/index.js";
import { testSettings } from "../support/campus.js";
import { runCommand, scratchFolder, writeSettingsFile } from "../support/command.js";

const parse = (settings) => parseSettings(testSettings(settings));

function read(text) {
  const file = join(scratchFolder(), "campus.json");
  writeFileSync(file, text);
  return readSettings(file);
}

test("a mistake names its key", () => {
  const mistakes = [
    [{ campus: { timeZone: "EST" } }, /campus\.timeZone: "EST" is not a time zone/],
    [{ campus: { name: undefined } }, /campus\.name is missing/],
    [{ campus: { emailDomain: [] } }, /campus\.emailDomain is not a setting/],
    [{ publicUrl: "https://example.edu/belltower" }, /publicUrl: Use an address without a path/],
    [{ links: [{ label: "Evil", kind: "link", value: "javascript:alert(1)" }] }, /links\[0\]\.value/],
    [{ campus: { emailDomains: "example.edu" } }, /campus\.emailDomains: Use a list in \[square brackets\]/],
    [
      { eventSources: [{ id: "a", name: "A", format: "ics", url: "events.example.edu/calendar/1.ics" }] },
      /eventSources\[0\]\.url: Use a full web address/,
    ],
  ];
  for (const [settings, message] of mistakes) assert.throws(() => parse(settings), message);
});

test("domains, zones and addresses are tidied", () => {
  const { campus, publicUrl } = parse({
    campus: { emailDomains: [" @Example.EDU"], timeZone: "america/chicago" },
    publicUrl: "https://Belltower.example.edu/",
  });
  assert.deepEqual([campus.emailDomains, campus.timeZone], [["example.edu"], "America/Chicago"]);
  assert.equal(publicUrl, "https://belltower.example.edu");
});

test("a byte order mark, a comment and a trailing comma are forgiven, and broken JSON is placed by line", () => {
  assert.equal(read(`\ufeff// Ours\n${JSON.stringify(testSettings()).slice(0, -1)},}`).campus.name, "Test University");
  assert.throws(() => read('{\n  "campus": {}\n  "links": []\n}'), /line 3, column 3/);
});

test("a key given twice, or another encoding, is refused by name", () => {
  const text = JSON.stringify(testSettings({ campus: { name: '{ "name": "A", // name: B' } }));
  assert.throws(() => read(`{ campus: {},\n${text.slice(1)}`), /campus is given a second time at line 2/);
  assert.doesNotThrow(() => read(`{ /* campus: } */ // campus: it's {\n${text.slice(1)}`));
  assert.throws(() => read(Buffer.from(`\ufeff${text}`, "utf16le")), /Save it as UTF-8/);
});

test("a public address needs PostgreSQL and a mail server", () => {
  const settings = parse({ publicUrl: "https://belltower.example.edu" });
  assert.throws(() => assertFitForPublic(settings, readHost({})), /set DATABASE_URL and SMTP_URL/);
  assert.throws(() => assertFitForPublic(settings, readHost({ DATABASE_URL: "postgres://db" })), /set SMTP_URL\./);
  assert.doesNotThrow(() => assertFitForPublic(parse(), readHost({})));
});

test("a command for a public campus does not fall back on an embedded database that nothing serves", async () => {
  const cwd = scratchFolder();
  writeSettingsFile({ publicUrl: "https://belltower.invalid" }, cwd);
  for (const args of [["moderator", "add", "morgan@example.edu"], ["import"], ["doctor"]]) {
    const { code, stdout, stderr } = await runCommand(args, { cwd });
    assert.equal(code, 1);
    assert.match(stdout + stderr, /set DATABASE_URL as for serve/);
  }
  assert.deepEqual(readdirSync(cwd), ["belltower.json"]);
});

test("npm start keeps to its own database and a local inbox, whatever the shell has set", () => {
  const shell = { PORT: "0", DATABASE_URL: "postgres://real", SMTP_URL: "smtp://real", DATA_DIR: "" };
  const host = localHost(shell, { dataDir: "sample", inbox: { smtpUrl: "smtp://inbox" } });
  assert.deepEqual([host.port, host.databaseUrl, host.dataDir, host.smtpUrl], [0, undefined, "sample", "smtp://inbox"]);
  const catcher = "smtp://127.0.0.1:1025";
  assert.equal(localHost({ SMTP_URL: catcher }, { dataDir: "sample", inbox: {} }).smtpUrl, catcher);
});

test("a bad variable is named without its secret", () => {
  assert.throws(
    () => readHost({ SMTP_URL: "http://user:hunter2@mail" }),
    ({ message }) => message.includes("SMTP_URL") && !message.includes("hunter2"),
  );
  assert.throws(() => readHost({ DATABASE_URL: "postgres://me:a#b@db/campus" }), /DATABASE_URL: Percent-encode/);
  assert.doesNotThrow(() => readHost({ DATABASE_URL: "postgres://me@/campus?host=/run/postgresql" }));
  assert.throws(() => readHost({ TRUST_PROXY: "true" }), /TRUST_PROXY: Use addresses or subnets/);
  assert.doesNotThrow(() => readHost({ TRUST_PROXY: "loopback, 10.0.0.0/8,::1" }));
});

test("a command that fails says so in one line", async () => {
  const { code, stderr } = await runCommand(["serve"]);
  assert.equal(code, 1);
  assert.equal(stderr, "error: There is no settings file at belltower.json. Make one with: belltower init\n");
});
