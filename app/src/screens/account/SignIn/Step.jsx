import { Button, SectionCard, Text } from "../../../components";
import useStyles from "./styles";

/** One step's card. `wayBack` is a `{ label, onPress }` shown under it, on the backdrop. */
export default function Step({ title, message, wayBack, children }) {
  const styles = useStyles();
  return (
    <>
      <SectionCard style={styles.card}>
        <Text role="heading" aria-level={1} variant="title">
          {title}
        </Text>
        {message ? <Text color="secondary">{message}</Text> : null}
        {children}
      </SectionCard>
      {wayBack && <Button variant="text" color="onBrand" icon="arrow-back" {...wayBack} />}
    </>
  );
}
