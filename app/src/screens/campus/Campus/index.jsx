import { View } from "react-native";
import { IconText, LoadState, Screen } from "../../../components";
import { useRefresh } from "../../../utils/useRefresh";
import { refreshCampus, useCampus } from "../store";
import EmergencyCall from "./EmergencyCall";
import LinkGroup from "./LinkGroup";
import useStyles from "./styles";

function Directory({ links }) {
  const styles = useStyles();
  const ofKind = (kind) => links.filter((link) => link.kind === kind);
  return (
    <>
      <View style={styles.groups}>
        <LinkGroup
          title="Emergency contacts"
          icon="shield-checkmark-outline"
          links={ofKind("emergency")}
          style={styles.group}
        />
        <LinkGroup title="Quick links" icon="link-outline" links={ofKind("link")} style={styles.group} />
      </View>
      <IconText icon="cloud-done-outline" style={styles.note}>
        {links.length > 0 ? "Saved on this device. Works offline." : "No campus contacts have been added yet."}
      </IconText>
    </>
  );
}

export default function Campus() {
  const campus = useCampus((state) => state.campus);
  const status = useRefresh(refreshCampus);
  return (
    <Screen title="Campus" status={status}>
      <EmergencyCall />
      {campus ? <Directory links={campus.links} /> : <LoadState status={status} />}
    </Screen>
  );
}
