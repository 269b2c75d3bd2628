import { setTimeout as sleep } from "node:timers/promises";
import NetInfo from "@react-native-community/netinfo";
import { act, cleanup, render, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import App from "../../../app/src/App";
import { endSession } from "../../../app/src/session";
import { writeVault } from "../../../app/src/session/vault";
import { useQuestion } from "../../../app/src/utils/confirm";
import { useOnline } from "../../../app/src/utils/connectivity";
import { navigationRef } from "../../../app/src/utils/navigation";
import { clearSavedData } from "../../../app/src/utils/storage";
import { dismissToast } from "../../../app/src/utils/toast";
import { CAMPUS } from "./campus";
import { fakeServer } from "./fakeServer";

export { CAMPUS, MODERATOR, SERVER_URL, STUDENT } from "./campus";
export { refusal, UNREACHABLE } from "./fakeServer";

export const TOKEN = "token-for-tests";

let app = null;

/**
 * Launches the whole app from a deep link, such as "events/ID", as a guest or as `user`.
 * @returns The fake server, which gives `answers`
 */
export async function renderApp(path = "", { user, answers } = {}) {
  const server = fakeServer({ "GET /campus": CAMPUS, "GET /me": user, ...answers });
  if (user) await writeVault(JSON.stringify({ token: TOKEN, user }));
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path.includes("://") ? path : `belltower://${path}`);
  app = render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  // The tab view sets state a moment after it mounts.
  await act(() => sleep(50));
  return server;
}

/** Reports what the connectivity probe found. */
export function setOnline(online) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  return act(async () => listener({ isConnected: online, isInternetReachable: online }));
}

/** Text outside a Text, such as the 0 of `count && <Badge />`, is an error on a phone and nowhere else. */
function strayText(node) {
  if (typeof node === "string") return [node];
  return node?.children && node.type !== "Text" ? node.children.flatMap(strayText) : [];
}

afterEach(async () => {
  const stray = [app?.toJSON()].flat().flatMap(strayText);
  app = null;
  cleanup();
  await endSession();
  await clearSavedData();
  dismissToast();
  useQuestion.setState(null);
  useOnline.setState(true);
  jest.clearAllMocks();
  expect(stray).toEqual([]);
});
