import { latestCode } from "./codes.js";

/** On the open sign-in screen, asks for a code and resolves to the one that the SMTP server received. */
export async function askForCode(page, server, email) {
  await page.getByLabel("Campus email", { exact: true }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByLabel("8-digit code").waitFor();
  return latestCode(server, email);
}

/** Goes through the open sign-in screen. A `displayName` is used only if the address has no account yet. */
export async function signInThroughScreen(page, server, { email, displayName = "Test Student" }) {
  const codeField = page.getByLabel("8-digit code");
  await codeField.fill(await askForCode(page, server, email));
  await codeField.waitFor({ state: "detached" });

  const join = page.getByRole("button", { name: "Create account" });
  if (!(await join.isVisible())) return;
  await page.getByRole("textbox", { name: "Display name" }).fill(displayName);
  await join.click();
  await join.waitFor({ state: "detached" });
}

/** Leaves the page signed in as an account from `server.signUp()`, as "Keep me signed in" would. Call it first. */
export async function signInAs(page, account) {
  const { body: user } = await account.get("/me");
  await page.goto("/health");
  await page.evaluate(
    (session) => localStorage.setItem("belltower.session", session),
    JSON.stringify({ token: account.token, user, keep: true }),
  );
}
