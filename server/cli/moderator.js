import { Argument } from "commander";
import { mayJoin } from "../../domain/account.js";
import { emailSchema } from "../../domain/schemas/account.js";
import { addModerator, removeModerator } from "../account/moderators.js";
import { openDatabase } from "../db/index.js";
import { readHostOf } from "../settings/host.js";
import { readSettings } from "../settings/index.js";

const ACTIONS = {
  async add(db, email) {
    const hasAccount = await addModerator(db, email);
    return hasAccount ? `${email} is now a moderator.` : `${email} will be a moderator from their first sign-in.`;
  },
  async remove(db, email) {
    if (!(await removeModerator(db, email))) throw new Error(`${email} is not a moderator.`);
    return `${email} is no longer a moderator.`;
  },
};

async function changeRole(action, address, options, command) {
  const settings = readSettings(command.optsWithGlobals().settings);
  const email = emailSchema.safeParse({ email: address }).data?.email;
  if (!email) throw new Error(`"${address}" is not a mail address.`);
  if (action === "add" && !mayJoin(email, settings.campus)) {
    throw new Error(`${email} cannot sign in here. Add it to campus.allowedEmails in the settings first.`);
  }
  const db = await openDatabase(readHostOf(settings));
  console.log(await ACTIONS[action](db, email).finally(db.close));
}

export default function define(command) {
  command
    .description("give or take the moderator role, also before that person's first sign-in")
    .addArgument(new Argument("<action>", "what to do").choices(Object.keys(ACTIONS)))
    .argument("<email>", "the address that they sign in with")
    .action(changeRole);
}
