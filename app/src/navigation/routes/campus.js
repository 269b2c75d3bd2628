import Campus from "../../screens/campus/Campus";
import { useCampusUpdates } from "../../screens/campus/store";

export default {
  tab: { name: "Campus", path: "campus", icon: "school", component: Campus, needsCampus: false },
  useStartUp: useCampusUpdates,
};
