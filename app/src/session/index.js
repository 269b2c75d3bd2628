export { requireAccount, startSession } from "./signInPrompt";
export { endSession, onSignOut, refreshUser, restoreSession, updateUser, useSession, useUser } from "./store";
