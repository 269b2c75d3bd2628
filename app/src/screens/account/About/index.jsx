import Constants from "expo-constants";
import { Image } from "expo-image";
import { View } from "react-native";
import mark from "../../../assets/splash-icon.png";
import { Gradient, Group, Row, Screen, SectionCard, Text } from "../../../components";
import { useCampus } from "../../campus/store";
import { writeToTeam } from "../writeToTeam";
import { COMMUNITY_RULES, STORED_ABOUT_YOU } from "./content";
import useStyles from "./styles";

const asRow = (point) => <Row key={point.title} {...point} />;

export default function About() {
  const styles = useStyles();
  const campus = useCampus((state) => state.campus);
  return (
    <Screen title="About">
      <SectionCard>
        <View style={styles.brand}>
          <Gradient vertical style={styles.icon}>
            <Image source={mark} accessibilityLabel="" contentFit="contain" style={styles.mark} />
          </Gradient>
          <View style={styles.words}>
            <Text variant="title">Belltower</Text>
            <Text variant="caption">{`Version ${Constants.expoConfig.version}`}</Text>
          </View>
        </View>
        <Text>{`Belltower is an independent app made by students. It has no official tie to ${campus.name}.`}</Text>
        <Text variant="caption">
          Events and menus come from public listings and can change. Check the original source, and confirm allergens
          with dining staff.
        </Text>
      </SectionCard>
      <Group>
        <Row
          icon="mail-outline"
          title="Contact the team"
          subtitle={campus.contactEmail}
          endIcon="open-outline"
          onPress={writeToTeam}
        />
      </Group>
      <Group title="Community rules" icon="people-outline">
        {COMMUNITY_RULES.map(asRow)}
      </Group>
      <Group title="What is stored about you" icon="lock-closed-outline">
        {STORED_ABOUT_YOU.map(asRow)}
      </Group>
    </Screen>
  );
}
