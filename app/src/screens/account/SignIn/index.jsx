import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { SwitchRow } from "../../../components";
import { useUser } from "../../../session";
import CodeForm from "../CodeForm";
import { requestSignInCode, signIn } from "../store";
import { useCodeRequest } from "../useCodeRequest";
import { useReloadProofState } from "../useReloadProofState";
import AddressForm from "./AddressForm";
import Backdrop from "./Backdrop";
import NameForm from "./NameForm";
import Step from "./Step";
import useStyles from "./styles";

export default function SignIn({ navigation, route }) {
  const styles = useStyles();
  const [arrivedSignedIn] = useState(Boolean(useUser()));
  const request = useCodeRequest(requestSignInCode);
  const [address, setAddress] = useState({ email: "" });
  const [keep, setKeep] = useReloadProofState("SignIn.keep", false);
  // The right code of someone who has no account yet.
  const [newcomer, setNewcomer] = useState(null);
  const byPhone = "phone" in address;
  // Words that came in a link could be anyone's, so only the app's own reasons are shown.
  const reason = route.path ? undefined : route.params?.reason;

  useEffect(() => {
    if (arrivedSignedIn) navigation.replace("Profile");
  }, [arrivedSignedIn, navigation]);

  function sendCode(entered) {
    setAddress(entered);
    return request.send(entered);
  }

  async function answerWith(answer) {
    try {
      await signIn(answer, { keep });
    } catch (error) {
      if (error.code !== "display_name_required") throw error;
      setNewcomer(answer);
    }
  }

  function startOver() {
    setNewcomer(null);
    request.forget();
  }

  return (
    <Backdrop onClose={() => navigation.goBack()}>
      {!request.sent && (
        <Step title="Sign in" message={reason}>
          <AddressForm key={String(byPhone)} address={address} onSwitch={setAddress} onSubmit={sendCode}>
            {Platform.OS === "web" && (
              <SwitchRow
                title="Keep me signed in"
                subtitle="Leave this off on a shared computer."
                value={keep}
                onValueChange={setKeep}
                style={styles.keep}
              />
            )}
          </AddressForm>
        </Step>
      )}
      {request.sent && !newcomer && (
        <Step
          title={byPhone ? "Check your texts" : "Check your email"}
          message={byPhone ? "Only a number that you confirmed in Profile gets a text." : undefined}
          wayBack={{ label: byPhone ? "Use another number" : "Use another email", onPress: startOver }}
        >
          <CodeForm request={request} submitLabel="Continue" onSubmit={answerWith} />
        </Step>
      )}
      {newcomer && (
        <Step title="What should we call you?" wayBack={{ label: "Start over", onPress: startOver }}>
          <NameForm onSubmit={(profile) => signIn({ ...newcomer, ...profile }, { keep })} />
        </Step>
      )}
    </Backdrop>
  );
}
