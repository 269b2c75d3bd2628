import { useState } from "react";
import { LoadState, Screen } from "../../../components";
import { useRefresh } from "../../../utils/useRefresh";
import { fetchEvent } from "../api";
import SubmissionForm from "./SubmissionForm";

/** `from` is the id of an earlier submission to start from. */
export default function SubmitEvent({ route }) {
  const from = route.params?.from;
  const [earlier, setEarlier] = useState(null);
  const waiting = Boolean(from) && !earlier;
  const status = useRefresh(() => fetchEvent(from).then(setEarlier), { enabled: waiting });
  if (!waiting) return <SubmissionForm earlier={earlier} />;
  return (
    <Screen title="Submit an event">
      <LoadState status={status} />
    </Screen>
  );
}
