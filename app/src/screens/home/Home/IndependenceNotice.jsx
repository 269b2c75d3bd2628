import { useFocusEffect } from "@react-navigation/native";
import { useState } from "react";
import { Banner } from "../../../components";
import { useCampus } from "../../campus/store";
import { markNoticeSeen, useHome } from "../store";

/** Shown on the first visit only. About says the same. */
export default function IndependenceNotice() {
  const university = useCampus(({ campus }) => campus?.name);
  const [shown, setShown] = useState(() => !useHome.getState().noticeSeen);
  useFocusEffect(markNoticeSeen);
  if (!shown) return null;
  return (
    <Banner
      tone="brand"
      message={`Belltower is an independent, student-made app. It has no official tie to ${university}.`}
      onDismiss={() => setShown(false)}
    />
  );
}
