import { create } from "zustand";
import { onBackground } from "../appState";
import { readValue, removeValues, writeValue } from "./savedValues";

const DEVICE = "belltower/device/";
const PERSONAL = "belltower/user/";
const WRITE_DELAY_MS = 300;

const stores = [];
const unwritten = new Map();
let writeTimer;
let ownerId = null;

function flush() {
  clearTimeout(writeTimer);
  unwritten.forEach((value, key) => writeValue(key, value));
  unwritten.clear();
}

onBackground(flush);

function writeSoon(key, value) {
  if (unwritten.size === 0) writeTimer = setTimeout(flush, WRITE_DELAY_MS);
  unwritten.set(key, value);
}

const kindOf = (value) => Object.prototype.toString.call(value);
const canReplace = (initial, saved) => saved !== undefined && (initial === null || kindOf(initial) === kindOf(saved));

// A version is counted from the migrations, so it cannot be raised without saying what becomes of the older value.
const versionAfter = (steps = []) => steps.length + 1;

function migrated(saved, steps = []) {
  const known = saved?.version >= 1 && saved.version <= versionAfter(steps);
  return known ? steps.slice(saved.version - 1).reduce((value, step) => step(value), saved.value) : undefined;
}

/**
 * A zustand store with fields that outlive the app. Each field is saved apart and only when it changes, so a
 * keystroke never rewrites a big cache. A value that is damaged, or was saved by a later release, is ignored.
 * @param {string} name
 * @param {Function} initializer - As for zustand's `create`
 * @param {string[]} options.device - Fields kept for whoever uses this device
 * @param {string[]} options.personal - Fields kept for the signed-in student, and wiped when they sign out
 * @param {object} options.checks - By field, a test that a saved value must pass to be used
 * @param {object} options.migrations - By field, a function for each change of its shape, oldest first. Each turns the
 *   value before the change into the value after it; a cache's may just return the initial value
 */
export function createPersistedStore(name, initializer, { device = [], personal = [], checks = {}, migrations = {} }) {
  const store = create(initializer);
  const savedFields = () => (ownerId ? [...device, ...personal] : device);
  const keyOf = (field) => `${personal.includes(field) ? `${PERSONAL}${ownerId}/` : DEVICE}${name}/${field}`;
  let restoring = false;

  async function restoreField(field) {
    const value = migrated(await readValue(keyOf(field)), migrations[field]);
    const initial = store.getInitialState()[field];
    const untouched = store.getState()[field] === initial;
    if (!untouched || !canReplace(initial, value)) return;
    if (checks[field] && !checks[field](value)) return;
    restoring = true;
    try {
      store.setState({ [field]: value });
    } finally {
      restoring = false;
    }
  }

  store.subscribe((state, previous) => {
    if (restoring) return;
    for (const field of savedFields()) {
      if (state[field] === previous[field]) continue;
      writeSoon(keyOf(field), { version: versionAfter(migrations[field]), value: state[field] });
    }
  });

  stores.push({ store, device, personal, restore: () => Promise.allSettled(savedFields().map(restoreField)) });
  return store;
}

/** Fills every store that has been created since the last call. */
export const restoreStores = () => Promise.all(stores.map((entry) => (entry.restored ??= entry.restore())));

function resetFields(store, fields) {
  store.setState(Object.fromEntries(fields.map((field) => [field, store.getInitialState()[field]])));
}

function forget(matches) {
  [...unwritten.keys()].filter(matches).forEach((key) => unwritten.delete(key));
  return removeValues(matches);
}

/** Names whose personal fields are kept (null for a guest), and wipes everyone else's, in unloaded stores too. */
export function setStorageOwner(userId) {
  const previousId = ownerId;
  ownerId = userId;
  if (previousId && previousId !== userId) stores.forEach(({ store, personal }) => resetFields(store, personal));
  return forget((key) => key.startsWith(PERSONAL) && !key.startsWith(`${PERSONAL}${userId}/`));
}

/** Leaves the device, and the stores, as a first launch finds them. */
export async function clearSavedData() {
  stores.forEach(({ store, device, personal }) => resetFields(store, [...device, ...personal]));
  await forget((key) => key.startsWith(DEVICE) || key.startsWith(PERSONAL));
  stores.forEach((entry) => (entry.restored = null));
}
