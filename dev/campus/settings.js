import { readData } from "./data.js";

export const TIME_ZONE = "America/New_York";

/** Settings for the invented campus whose feeds `startSampleFeeds` serves at `feedsUrl`. */
export function sampleSettings(feedsUrl) {
  return {
    campus: {
      name: "Larkmoor University",
      timeZone: TIME_ZONE,
      emailDomains: ["example.edu"],
      contactEmail: "belltower@example.edu",
    },
    mailFrom: "Belltower <belltower@example.edu>",
    eventSources: [
      { id: "calendar", name: "Larkmoor Events", type: "campus", format: "ics", url: `${feedsUrl}/campus.ics` },
      {
        id: "athletics",
        name: "Larkmoor Athletics",
        type: "athletics",
        format: "ics",
        url: `${feedsUrl}/athletics.ics`,
      },
    ],
    diningHalls: readData("halls.json").map(({ slug, name }) => ({
      id: slug,
      name,
      format: "nutrislice",
      url: feedsUrl,
      location: slug,
    })),
    links: readData("links.json"),
  };
}
