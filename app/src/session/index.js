export { requireAccount, startSession } from "./signInPrompt";
export { endSession, onSignIn, onSignOut, refreshUser, restoreSession, updateUser, useSession, useUser } from "./store";
