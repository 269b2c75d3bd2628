import { useEffect, useState } from "react";
import { SECOND } from "../../../../../domain/time";
import { Button } from "../../../components";

// An address gets few codes an hour, so impatient taps must not use them up.
const PAUSE_SECONDS = 30;

export default function ResendButton({ sentAt, onResend }) {
  const [now, setNow] = useState(sentAt);
  const [sending, setSending] = useState(false);
  const secondsLeft = PAUSE_SECONDS - Math.round((now - sentAt) / SECOND);
  const paused = secondsLeft > 0;

  useEffect(() => {
    if (!paused) return undefined;
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, [paused]);

  async function resend() {
    setSending(true);
    await onResend();
    setSending(false);
  }

  return (
    <Button
      variant="text"
      label={paused ? `Resend code in ${secondsLeft} s` : "Resend code"}
      disabled={paused}
      loading={sending}
      onPress={resend}
    />
  );
}
