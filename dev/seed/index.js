import { actAs, TEST_LOGINS } from "../logins.js";
import { seedConversation } from "./conversation.js";
import { seedListings } from "./listings.js";
import { seedModeration } from "./moderation.js";

/** Fills the sample campus with what students and moderators would have made, through the API. */
export async function seedSampleCampus(server) {
  const cast = {
    url: server.url,
    student: await actAs(server, TEST_LOGINS.student),
    seller: await actAs(server, TEST_LOGINS.seller),
    moderator: await actAs(server, TEST_LOGINS.moderator),
    neighbor: await actAs(server, { email: "neighbor@example.edu", displayName: "Sam Whitfield" }),
  };
  const listings = await seedListings(cast);
  await seedConversation(cast, listings);
  await seedModeration(cast, listings);
}
