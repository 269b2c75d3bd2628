import { act, render, screen, waitFor } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import * as Linking from "expo-linking";
import { useState } from "react";
import PhotoField from "../../app/src/components/molecules/PhotoField/PhotoField";
import ThemeProvider from "../../app/src/theme/ThemeProvider";
import { useOnline } from "../../app/src/utils/connectivity";
import { dismissToast } from "../../app/src/utils/toast";
import { fakeServer, refusal, UNREACHABLE } from "./support/fakeServer";
import { tap } from "./support/taps";

jest.mock("expo-image-picker", () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const onChange = jest.fn();
const onBusyChange = jest.fn();
const saveAsync = jest.fn(async () => ({ uri: "file:///cache/small.jpg" }));
const bitmap = { width: 3024, height: 4032, saveAsync, release: jest.fn() };
const context = { resize: jest.fn(() => context), renderAsync: async () => bitmap, release: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
});

function Form() {
  const [keys, setKeys] = useState([]);
  onChange.mockImplementation(setKeys);
  return <PhotoField max={3} value={keys} onChange={onChange} onBusyChange={onBusyChange} />;
}

const press = async (name) => tap(await screen.findByRole("button", { name }));

async function choose(count, answer) {
  const server = fakeServer({ "POST /media": answer });
  const assets = Array.from({ length: count }, (_, index) => ({ uri: `file:///${index}.heic`, fileSize: 9_000_000 }));
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ assets });
  render(<Form />, { wrapper: ThemeProvider });
  await press("Add photos");
  return server;
}

test("a 9 MB camera photo is fitted to 1600 px, saved as JPEG at 0.8 and sent as a multipart file", async () => {
  const append = jest.spyOn(FormData.prototype, "append");
  const server = await choose(1, { key: "a" });
  await waitFor(() => expect(onChange).toHaveBeenLastCalledWith(["a"]));

  expect(context.resize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
  expect(saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
  expect(append).toHaveBeenCalledWith("file", {
    uri: "file:///cache/small.jpg",
    name: "photo.jpg",
    type: "image/jpeg",
  });
  expect(server.calls("POST /media")[0].headers["Content-Type"]).toBe("multipart/form-data");
  expect(bitmap.release).toHaveBeenCalledTimes(2);
});

test("without photo access the field explains, and links to Settings", async () => {
  jest.mocked(ImagePicker.requestMediaLibraryPermissionsAsync).mockResolvedValueOnce({ granted: false });
  await choose(1);
  expect(await screen.findByText("Photo access is off")).toBeVisible();
  await press("Open Settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test("photos keep their order however their uploads end, and one removed on the way stays out", async () => {
  const finish = [];
  await choose(3, () => new Promise((resolve) => finish.push(resolve)));
  await waitFor(() => expect(finish).toHaveLength(3));
  expect(screen.getAllByRole("progressbar")).toHaveLength(3);
  expect(onBusyChange).toHaveBeenLastCalledWith(true, "Waiting for your photos to upload…");

  await press("Remove photo 2");
  for (const index of [2, 1, 0]) await act(async () => finish[index]({ key: "abc"[index] }));
  expect(onChange).toHaveBeenLastCalledWith(["a", "c"]);
  expect(onBusyChange).toHaveBeenLastCalledWith(false, expect.any(String));
  await press("Move photo 2 earlier");
  expect(onChange).toHaveBeenLastCalledWith(["c", "a"]);
});

test("a file that the server refuses leaves the field with its reason, and offers no retry", async () => {
  await choose(1, refusal(413, "too_large", "That photo is over 5 MB.", { file: "That photo is over 5 MB." }));
  expect(await screen.findByText("That photo is over 5 MB.")).toBeVisible();
  expect(screen.queryByRole("button", { name: /Retry|Remove/ })).toBeNull();
});

test("an upload that was cut off holds the form back, and goes again when the connection returns", async () => {
  await choose(1, jest.fn().mockReturnValueOnce(UNREACHABLE).mockReturnValue({ key: "a" }));
  await screen.findByRole("button", { name: "Retry photo 1" });
  dismissToast();
  expect(onBusyChange).toHaveBeenLastCalledWith(true, "A photo didn’t upload. Retry it or remove it.");

  for (const online of [false, true]) await act(async () => useOnline.setState(online));
  await waitFor(() => expect(onChange).toHaveBeenLastCalledWith(["a"]));
});
