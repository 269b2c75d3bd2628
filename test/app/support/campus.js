import { TEST_CAMPUS } from "../../support/campus";

export const SERVER_URL = "https://belltower.example.edu";

export const CAMPUS = {
  ...TEST_CAMPUS,
  smsSignIn: false,
  publicUrl: SERVER_URL,
  links: [
    { id: "safety", label: "Campus public safety", kind: "emergency", value: "(555) 555-0100", sortOrder: 0 },
    { id: "library", label: "Library", kind: "link", value: "https://library.example.edu", sortOrder: 1 },
  ],
};

export const EXPO_CONFIG = { version: "1.0.0", scheme: "belltower", extra: { serverUrl: SERVER_URL, campus: CAMPUS } };

export const STUDENT = {
  id: "00000000-0000-4000-8000-000000000001",
  email: "riley@example.edu",
  displayName: "Riley Chen",
  role: "student",
  banned: false,
  createdAt: "2026-09-01T12:00:00.000Z",
};

export const MODERATOR = {
  ...STUDENT,
  id: "00000000-0000-4000-8000-000000000002",
  email: "morgan@example.edu",
  displayName: "Morgan Diaz",
  role: "moderator",
};
