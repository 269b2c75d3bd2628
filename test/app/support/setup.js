import { configure } from "@testing-library/react-native";
import { FakeSocket } from "./fakeSocket";

configure({ asyncUtilTimeout: 30_000 });

globalThis.WebSocket = FakeSocket;

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("@gorhom/bottom-sheet", () => {
  const { Platform, ScrollView } = jest.requireActual("react-native");
  // On Android the real sheet is transparent until it has been laid out, which nothing here is.
  if (Platform.OS === "android") return jest.requireActual("./androidSheet").default;
  // The entry that Metro takes. Only its scroll view needs a native side.
  return { ...jest.requireActual("@gorhom/bottom-sheet/src"), BottomSheetScrollView: ScrollView };
});

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { executionEnvironment: "bare", expoConfig: jest.requireActual("./campus").EXPO_CONFIG },
}));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-linking", () => ({
  createURL: (path) => `belltower://${path}`,
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn(async () => ({ type: "opened" })) }));
jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
  };
});
