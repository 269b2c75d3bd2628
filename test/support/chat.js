import { connectToChat } from "../../dev/chatClient.js";
import { sql } from "../../server/db/index.js";

export const listForSale = (db, seller, title = "27-inch monitor") =>
  db.row(sql`
    INSERT INTO listings (seller_id, title, category, price_cents, condition)
    VALUES (${seller.id}, ${title}, 'electronics', 8000, 'good') RETURNING id, title`);

/** Two new accounts, a listing, and their thread about it, still empty. */
export async function startConversation(server) {
  const [buyer, seller] = [await server.signUp("Bea Buyer"), await server.signUp("Sol Seller")];
  const listing = await listForSale(server.db, seller);
  const { body: thread } = await buyer.post("/threads", { listingId: listing.id });
  return { buyer, seller, listing, thread };
}

/** A ready socket that closes when the test `t` ends. */
export async function connectAs(t, server, account, options) {
  const client = await connectToChat(server.url, account.token, options);
  t.after(() => client.socket.terminate());
  return client;
}

/** The same conversation with both people online, as `buying` and `selling`. */
export async function startLiveConversation(t, server, sellersServer = server) {
  const conversation = await startConversation(server);
  return {
    ...conversation,
    buying: await connectAs(t, server, conversation.buyer),
    selling: await connectAs(t, sellersServer, conversation.seller),
  };
}

export const messagesHeardBy = (client) => client.frames.filter((frame) => frame.type === "message:new");

export async function storedBodies(account, thread, query = "") {
  const { body } = await account.get(`/threads/${thread.id}/messages${query}`);
  return body.items.map((message) => message.body);
}

/** Fills an empty thread with "Message 1" from the buyer, "Message 2" from the seller, and so on. */
export const fillThread = (db, thread, count) =>
  db.run(sql`
    WITH filled AS (UPDATE threads SET last_seq = ${count} WHERE id = ${thread.id} RETURNING *)
    INSERT INTO messages (thread_id, seq, body, sender_id)
    SELECT id, seq, 'Message ' || seq, CASE WHEN seq % 2 = 1 THEN buyer_id ELSE seller_id END
    FROM filled, generate_series(1, last_seq) AS seq`);
