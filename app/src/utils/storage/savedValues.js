import AsyncStorage from "@react-native-async-storage/async-storage";

// Android cannot read back a row of over 2 MB, which a week of menus can be, so values are kept in parts.
const PART_LENGTH = 500_000;

const partKey = (key, index) => `${key}#${index}`;

/** Every part but the last is at least PART_LENGTH long, which is how a reader finds the end. */
function split(text) {
  if (text.length < PART_LENGTH) return [text];
  const cutsCharacterInTwo = text.codePointAt(PART_LENGTH - 1) > 0xffff;
  const end = cutsCharacterInTwo ? PART_LENGTH + 1 : PART_LENGTH;
  return [text.slice(0, end), ...split(text.slice(end))];
}

async function readFrom(key, index) {
  const part = (await AsyncStorage.getItem(partKey(key, index))) ?? "";
  return part.length < PART_LENGTH ? part : part + (await readFrom(key, index + 1));
}

/** Resolves to undefined for a value that is missing or damaged. */
export function readValue(key) {
  return readFrom(key, 0)
    .then(JSON.parse)
    .catch(() => undefined);
}

export async function removeValues(matches) {
  try {
    const keys = (await AsyncStorage.getAllKeys()).filter(matches);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  } catch {
    // Storage is switched off or unreadable, so nothing can be read out of it either.
  }
}

/** When storage is full the value lives on in memory only, and its half-written copy makes room for others. */
export async function writeValue(key, value) {
  const parts = new Map(split(JSON.stringify(value)).map((part, index) => [partKey(key, index), part]));
  await AsyncStorage.multiSet([...parts]).catch(() => parts.clear());
  await removeValues((saved) => saved.startsWith(partKey(key, "")) && !parts.has(saved));
}
