import { useRoute } from "@react-navigation/native";
import { useReloadProofState } from "./useReloadProofState";

/** `sent` is the latest `{ address, requestId, at }` that `send(address)` got from `requestCode`, or null. */
export function useCodeRequest(requestCode) {
  const [sent, setSent] = useReloadProofState(`${useRoute().name}.sent`, null);

  async function send(address) {
    const { requestId } = await requestCode(address);
    setSent({ address, requestId, at: Date.now() });
  }

  return { sent, send, forget: () => setSent(null) };
}
