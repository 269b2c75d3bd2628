// Props of the fields that more than one of the account's screens shows.
import { DISPLAY_NAME_LENGTH } from "../../../../domain/account";

export const displayNameField = {
  name: "displayName",
  label: "Display name",
  hint: "Shown on your listings, events and messages. Your email stays private.",
  limit: DISPLAY_NAME_LENGTH.max,
  autoCapitalize: "words",
  autoComplete: "name",
  autoCorrect: false,
  enterKeyHint: "done",
};

export const phoneField = {
  name: "phone",
  label: "Mobile number",
  placeholder: "(555) 555-0100",
  inputMode: "tel",
  autoComplete: "tel",
};
