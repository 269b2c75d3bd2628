import { Group, Row } from "../../../components";
import { openInBrowser } from "../../../utils/browser";
import { isWebAddress } from "../../../utils/browser/isWebAddress";
import { dial } from "../../../utils/dialer";

// Each campus words its own labels, so the icon goes by what a label mentions.
const ICONS = [
  [/escort|walk/i, "walk-outline"],
  [/safety|police|security/i, "shield-outline"],
  [/crisis|counsel|lifeline|mental|assault|survivor/i, "heart-outline"],
  [/health|medic|nurse|clinic|poison|hospital/i, "medkit-outline"],
  [/librar/i, "library-outline"],
  [/shuttle|\bbus|transit/i, "bus-outline"],
  [/parking/i, "car-outline"],
  [/registrar|transcript/i, "document-text-outline"],
  [/\bmaps?\b/i, "map-outline"],
  [/calendar/i, "calendar-outline"],
  [/financ|bursar|tuition/i, "cash-outline"],
  [/housing|residen/i, "bed-outline"],
  [/dining|food|meal/i, "restaurant-outline"],
  [/career|job/i, "briefcase-outline"],
  [/recreation|gym|fitness/i, "barbell-outline"],
  [/help ?desk|wi-?fi|tech/i, "laptop-outline"],
  [/facilit|maintenance/i, "construct-outline"],
];

const iconFor = (label) => ICONS.find(([words]) => words.test(label))?.[1];
const siteOf = (url) => url.split(/[/?#]/)[2].replace(/^www\./, "");

function LinkRow({ link: { label, value } }) {
  const row = isWebAddress(value)
    ? { role: "link", subtitle: siteOf(value), endIcon: "open-outline", onPress: () => openInBrowser(value) }
    : { label: `Call ${label}, ${value}`, subtitle: value, endIcon: "call-outline", onPress: () => dial(value) };
  return <Row title={label} icon={iconFor(label) ?? (row.role ? "globe-outline" : "help-buoy-outline")} {...row} />;
}

export default function LinkGroup({ links, ...group }) {
  if (links.length === 0) return null;
  return (
    <Group {...group}>
      {links.map((link) => (
        <LinkRow key={link.id} link={link} />
      ))}
    </Group>
  );
}
