import Badge from "../Badge/Badge";
import Icon from "../Icon/Icon";
import Touchable from "../Touchable/Touchable";
import useStyles from "./styles";

const ICON_COLORS = { plain: "action", tinted: "action", header: "onBrand", filled: "onBrand" };
// Any larger, the count would hide the icon.
const LARGEST_BADGE = 1.5;

/**
 * @param {string} icon - An Ionicon
 * @param {string} label - What it does, for screen readers
 * @param {"plain"|"tinted"|"filled"|"header"} variant
 * @param {number} badge - A count on its corner
 */
export default function IconButton({ icon, variant = "plain", color, size = 22, badge, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...props}>
      <Icon grows name={icon} size={size} color={color ?? ICON_COLORS[variant]} />
      <Badge count={badge} largestText={LARGEST_BADGE} style={styles.badge} />
    </Touchable>
  );
}
