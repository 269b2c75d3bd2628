import { useState } from "react";
import { Button, Sheet, Text } from "../../../components";
import { dial } from "../../../utils/dialer";
import { EMERGENCY_NUMBER } from "../emergency";

export default function EmergencyCall() {
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);

  function call() {
    close();
    dial(EMERGENCY_NUMBER);
  }

  return (
    <>
      <Button large variant="danger" icon="call" label={`Call ${EMERGENCY_NUMBER}`} onPress={() => setAsking(true)} />
      <Sheet visible={asking} title={`Call ${EMERGENCY_NUMBER}?`} onClose={close}>
        <Text>
          For police, fire or an ambulance. Tell the dispatcher where you are first: the campus, building and room.
        </Text>
        <Button large variant="danger" icon="call" label="Call now" onPress={call} />
        <Button variant="secondary" label="Cancel" onPress={close} />
      </Sheet>
    </>
  );
}
