import { useBlockUpdates } from "../../screens/moderation/store";

export default {
  screens: [],
  useStartUp: useBlockUpdates,
};
