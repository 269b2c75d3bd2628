import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { MAX_ACTIVE_LISTINGS } from "../../../../../domain/listings";
import { Banner } from "../../../components";
import { confirm } from "../../../utils/confirm";
import { toast } from "../../../utils/toast";
import { createListing, setDraft, useMarket } from "../store";
import Editor from "./Editor";
import { hasContent, newDraft, resumeDraft } from "./values";

const DISCARD = { title: "Discard this draft?", confirmLabel: "Discard", icon: "trash-outline", destructive: true };

function firstDraft() {
  const { draft } = useMarket.getState();
  return draft ? resumeDraft(draft) : newDraft();
}

function mentionDraft() {
  if (useMarket.getState().draft) toast("Draft saved. Tap Sell to finish it.");
}

export default function NewListing() {
  const navigation = useNavigation();
  const [{ clientId, values, resumed, lostPhotos }, begin] = useState(firstDraft);
  const full = useMarket(({ mine }) => mine.filter(({ soldAt }) => !soldAt).length >= MAX_ACTIVE_LISTINGS);

  useEffect(() => navigation.addListener("beforeRemove", mentionDraft), [navigation]);

  const keepDraft = useCallback(
    (typed) => setDraft(hasContent(typed) ? { clientId, values: typed, savedAt: Date.now() } : null),
    [clientId],
  );

  async function startOver() {
    if (!(await confirm(DISCARD))) return;
    setDraft(null);
    begin(newDraft());
  }

  async function post(fields) {
    const listing = await createListing(fields, clientId);
    setDraft(null);
    toast("Your listing is posted.");
    return listing;
  }

  async function postAndShow(fields) {
    navigation.replace("ListingDetail", { id: (await post(fields)).id });
  }

  async function postAndContinue(fields) {
    const { category, pickupPlace } = await post(fields);
    begin(newDraft({ category, pickupPlace: pickupPlace ?? "" }));
  }

  const buttons = [
    { label: "Post and add another", variant: "secondary", onSubmit: postAndContinue },
    { label: "Post listing", onSubmit: postAndShow },
  ];

  return (
    <Editor key={clientId} title="New listing" values={values} buttons={buttons} onChange={keepDraft}>
      {full && (
        <Banner
          tone="warning"
          title={`You have ${MAX_ACTIVE_LISTINGS} active listings`}
          message="Mark one sold or delete one to make room."
          action={{ label: "My listings", onPress: () => navigation.navigate("MyListings") }}
        />
      )}
      {resumed && (
        <Banner
          icon="document-text-outline"
          title="Here’s your draft"
          message={lostPhotos && "Photos are kept for a day, so add them again."}
          action={{ label: "Start over", onPress: startOver }}
        />
      )}
    </Editor>
  );
}
