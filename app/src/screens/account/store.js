// The account itself is kept by the session. These are the changes that a student can make to it.
import { endSession, startSession, updateUser } from "../../session";
import { useOnline } from "../../utils/connectivity";
import * as api from "./api";

export { requestPhoneCode, requestSignInCode } from "./api";

export const signIn = async (answer, { keep }) => startSession(await api.createSession(answer), { keep });

export const saveProfile = (profile) => api.patchMe(profile).then(updateUser);

export const confirmPhone = (answer) => api.putPhone(answer).then(updateUser);

export const removePhone = () => api.deletePhone().then(updateUser);

/** Someone leaving a shared computer must always be able to sign out, and this device has the token's only copy. */
export async function signOut() {
  if (useOnline.getState()) await api.deleteSession().catch(() => {});
  await endSession();
}

export const signOutEverywhere = () => api.deleteAllSessions().then(endSession);

export const deleteAccount = () => api.deleteMe().then(endSession);
