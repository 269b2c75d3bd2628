import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useLayoutEffect, useRef, useState } from "react";
import { useToken } from "./http/token";
import { keepFresh } from "./keepFresh";

/**
 * Runs `load` behind whatever the screen already shows: on focus, on return to the foreground, on reconnecting,
 * on signing in or out, and when `key` (any JSON value) changes.
 * @returns `data` (what `load` last gave for this key), `loading` (no attempt has ended yet), `error`,
 *   `refresh` and `refreshing` for pull to refresh and Try again, the silent `reload`, and `setData`.
 */
export function useRefresh(load, { key = null, enabled = true } = {}) {
  const subject = JSON.stringify([key, useToken()]);
  const [outcome, setOutcome] = useState({});
  const [refreshing, setRefreshing] = useState(false);
  const latestLoad = useRef(load);
  const latestAttempt = useRef(0);

  useLayoutEffect(() => {
    latestLoad.current = load;
  });

  const reload = useCallback(async () => {
    const attempt = ++latestAttempt.current;
    try {
      const data = await latestLoad.current();
      if (attempt !== latestAttempt.current) return;
      const isSame = (last) => last.subject === subject && last.data === data && !last.error;
      setOutcome((last) => (isSame(last) ? last : { subject, data }));
    } catch (error) {
      if (attempt !== latestAttempt.current) return;
      // A failure keeps what is on screen, unless the server says that the thing is gone.
      const keeps = (last) => last.subject === subject && error.status !== 404;
      setOutcome((last) => ({ subject, error, data: keeps(last) ? last.data : undefined }));
    }
  }, [subject]);

  useFocusEffect(useCallback(() => (enabled ? keepFresh(reload) : undefined), [enabled, reload]));

  const refresh = useCallback(async () => {
    setRefreshing(true);
    await reload();
    setRefreshing(false);
  }, [reload]);

  const setData = useCallback(
    (next) => {
      const apply = (last) => ({ ...last, data: typeof next === "function" ? next(last.data) : next });
      setOutcome((last) => (last.subject === subject ? apply(last) : last));
    },
    [subject],
  );

  const settled = outcome.subject === subject;
  const { data, error = null } = settled ? outcome : {};
  return { data, loading: enabled && !settled, error, refreshing, refresh, reload, setData };
}
