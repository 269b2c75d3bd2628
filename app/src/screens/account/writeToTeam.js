import * as Linking from "expo-linking";
import { toast } from "../../utils/toast";
import { useCampus } from "../campus/store";

export function writeToTeam() {
  const { contactEmail } = useCampus.getState().campus;
  return Linking.openURL(`mailto:${contactEmail}`).catch(() => toast(`Write to us at ${contactEmail}.`));
}
