import { useState } from "react";

/** `sent` is the latest `{ address, requestId, at }` that `send(address)` got from `requestCode`, or null. */
export function useCodeRequest(requestCode) {
  const [sent, setSent] = useState(null);

  async function send(address) {
    const { requestId } = await requestCode(address);
    setSent({ address, requestId, at: Date.now() });
  }

  return { sent, send, forget: () => setSent(null) };
}
