import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { toastError } from "../../utils/toast";
import { useRefresh } from "../../utils/useRefresh";
import { fetchSources, runSource } from "./api";

const WHILE_RUNNING_MS = 1_000;
const WHILE_IDLE_MS = 15_000;

/** The sources' health, kept current while it is on screen. It is never saved, since an old "Up to date" would mislead. */
export function useSources() {
  const status = useRefresh(fetchSources);
  const { data: sources = [], error, reload, setData } = status;
  const focused = useIsFocused();
  const running = sources.some((source) => source.running);

  useEffect(() => {
    if (!focused) return undefined;
    const timer = setTimeout(reload, running && !error ? WHILE_RUNNING_MS : WHILE_IDLE_MS);
    return () => clearTimeout(timer);
  }, [status.data, error, focused, running, reload]);

  const replace = (started) => setData((all) => all.map((source) => (source.id === started.id ? started : source)));
  return { sources, status, run: (id) => runSource(id).then(replace, toastError) };
}
