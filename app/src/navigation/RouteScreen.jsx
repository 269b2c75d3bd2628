import { useState } from "react";
import { LoadState, Screen } from "../components";
import { refreshCampus, useCampus } from "../screens/campus/store";
import AccountGate from "../session/AccountGate";
import { restoreStores } from "../utils/storage";
import { useRefresh } from "../utils/useRefresh";

const loaded = new Map();

async function loadScreen(definition) {
  const module = await definition.load().catch(async (error) => {
    if (error.name !== "AsyncRequireError") throw error;
    // This throws when the server is out of reach. If it answers, the file went with an older version.
    await refreshCampus();
    throw new Error("Belltower may have been updated. Reload the page to continue.");
  });
  // The screen may have brought a store of its own.
  await restoreStores();
  loaded.set(definition, module.default);
  return module.default;
}

function Waiting({ title, until }) {
  return (
    <Screen title={title}>
      <LoadState status={useRefresh(until)} />
    </Screen>
  );
}

/** Holds a screen back until its code is here and the campus, and so its time zone, is known. */
function ReadyScreen({ definition, ...props }) {
  const { name, title = name, component, needsCampus = true } = definition;
  const [Component, setComponent] = useState(() => component ?? loaded.get(definition));
  const lacksCampus = useCampus((state) => needsCampus && !state.campus);
  if (Component && !lacksCampus) return <Component {...props} />;

  const fetchCode = () => loadScreen(definition).then((screen) => setComponent(() => screen));
  return (
    <Waiting title={title} until={() => Promise.all([!Component && fetchCode(), lacksCampus && refreshCampus()])} />
  );
}

/** The navigator's component for a tab or a screen of routes/. */
export function componentFor(definition) {
  const { title, access, keepsInput } = definition;
  return function RouteScreen(props) {
    const screen = <ReadyScreen definition={definition} {...props} />;
    return access ? <AccountGate {...{ title, access, keepsInput }}>{screen}</AccountGate> : screen;
  };
}
