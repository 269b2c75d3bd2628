import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { addSource } from "../imports/setup/addSource.js";
import { openDialogue } from "../imports/setup/dialogue.js";
import { DEFAULT_PUBLIC_URL } from "../settings/host.js";
import { parseSettings } from "../settings/index.js";

// Valid stand-ins for what has not been answered yet, so that the settings' own rules can judge each answer.
const UNANSWERED = { name: "Campus", timeZone: "UTC", emailDomains: ["example.edu"], contactEmail: "team@example.edu" };

const listIn = (text) => text.match(/[^\s,;]+/g) ?? [];

const CAMPUS_QUESTIONS = {
  name: { question: "The university's name" },
  timeZone: { question: "Its time zone", fallback: new Intl.DateTimeFormat().resolvedOptions().timeZone },
  emailDomains: { question: "Students' mail domains, such as example.edu", read: listIn },
  contactEmail: { question: "A mail address where students can reach you" },
};

const FEED_QUESTIONS = {
  events: "Address of a campus calendar or its web site",
  athletics: "Address of an athletics schedule or its web site",
  dining: "Address of a dining hall's menu, or a CSV file",
};

const safetyLinks = (value) => (value ? [{ label: "Campus public safety", kind: "emergency", value }] : []);
const judge = (draft) => parseSettings({ ...draft, campus: { ...UNANSWERED, ...draft.campus } }, "Not valid");

async function askAboutCampus({ ask }, draft) {
  for (const [key, { question, fallback, read = String }] of Object.entries(CAMPUS_QUESTIONS)) {
    const accept = (text) => judge({ campus: { [key]: read(text) } }).campus[key];
    draft.campus[key] ??= await ask(question, { fallback, accept });
  }
  if (draft.links.length > 0) return;
  const accept = (text) => judge({ links: safetyLinks(text) }).links;
  draft.links = await ask("Campus public safety's phone number (Enter to skip)", { accept });
}

async function askForFeeds({ ask }, add) {
  for (const [purpose, question] of Object.entries(FEED_QUESTIONS)) {
    const accept = (address) => address && add(purpose, address).then(() => true);
    let added = await ask(`${question} (Enter to skip)`, { accept });
    while (added) added = await ask("Another one (Enter to go on)", { accept });
  }
}

async function mayReplace(file, dialogue) {
  const answer = await dialogue?.ask(`${file} exists. Replace it? (yes or no)`, { fallback: "no" });
  if (/^y(es)?$/i.test(answer)) return true;
  throw new Error(`${file} exists, and was left as it is. Pass --force to replace it.`);
}

async function init({ name, timeZone, emailDomain, contactEmail, publicUrl, safetyPhone, force, ...feeds }, command) {
  const file = command.optsWithGlobals().settings;
  const emailDomains = emailDomain?.flatMap(listIn);
  const given = Object.entries({ name, timeZone, emailDomains, contactEmail }).filter(([, value]) => value);
  const draft = {
    campus: Object.fromEntries(given),
    publicUrl,
    eventSources: [],
    diningHalls: [],
    links: safetyLinks(safetyPhone),
  };
  judge(draft);
  mkdirSync(dirname(file), { recursive: true });

  const add = (purpose, address) => addSource(draft, { purpose, address, folder: dirname(file) });
  const dialogue = given.length < Object.keys(CAMPUS_QUESTIONS).length ? openDialogue() : undefined;
  try {
    const replace = force || (existsSync(file) && (await mayReplace(file, dialogue)));
    if (dialogue) await askAboutCampus(dialogue, draft);
    for (const purpose of Object.keys(FEED_QUESTIONS)) {
      for (const address of feeds[purpose] ?? []) await add(purpose, address);
    }
    if (dialogue) await askForFeeds(dialogue, add);

    parseSettings(draft, file);
    writeFileSync(file, `${JSON.stringify(draft, null, 2)}\n`, { flag: replace ? "w" : "wx" });
  } finally {
    dialogue?.close();
  }

  const flag = command.parent.getOptionValueSource("settings") === "default" ? "" : ` --settings ${file}`;
  console.log(`\nWrote ${file}. Students see each source's "name", so you may want to edit those. Next:`);
  for (const step of ["doctor", `moderator add you@${draft.campus.emailDomains[0]}`, "serve"])
    console.log(`  belltower ${step}${flag}`);
}

export default function define(command) {
  command
    .description("write a settings file, from questions or, given the first four options, from options alone")
    .option("--name <name>", "the university's name")
    .option("--time-zone <zone>", "its time zone, such as America/New_York")
    .option("--email-domain <domain...>", "the mail domains that may sign up")
    .option("--contact-email <address>", "where students can reach you")
    .option("--events <address...>", "campus calendars, or their web sites")
    .option("--athletics <address...>", "athletics schedules, or their web sites")
    .option("--dining <address...>", "dining halls' menus, or CSV files")
    .option("--safety-phone <number>", "campus public safety's phone number")
    .option("--public-url <address>", "the address that students will open", DEFAULT_PUBLIC_URL)
    .option("--force", "replace the settings file if it exists")
    .action(init);
}
