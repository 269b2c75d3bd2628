import { addDays, campusInstant, datesFrom, weekdayOf } from "../../domain/time.js";
import { openPhone } from "./browser.js";
import { TEST_CAMPUS } from "./campus.js";
import { inHours } from "./events.js";
import { signInAs } from "./signIn.js";

// The phone's clock is set to the second Wednesday of a coming month, so that no test depends on when it runs.
export const WEDNESDAY = datesFrom(`${inHours(24 * 40).slice(0, 7)}-08`, 7).find((date) => weekdayOf(date) === 3);

/** A campus time, some days after that Wednesday. */
export const at = (days, clock = "00:00") => campusInstant(addDays(WEDNESDAY, days), clock, TEST_CAMPUS.timeZone);

export const button = (scope, name) => scope.getByRole("button", { name, exact: true });

/** Gives `open(t, path, { as, now })`, which opens the app at 1 PM on that Wednesday. */
export const opener =
  (browser, server, phone) =>
  async (t, path, { as: account, now = at(0, "13:00") } = {}) => {
    const page = await openPhone(t, browser, server, phone);
    await page.clock.install({ time: now });
    if (account) await signInAs(page, account);
    await page.goto(path);
    return page;
  };
