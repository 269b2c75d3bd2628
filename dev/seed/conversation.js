import { connectToChat } from "../chatClient.js";

// Each has a listing's title and its lines, the first of which is the buyer's.
const CONVERSATIONS = [
  {
    about: "Calculus: A First Course",
    lines: [
      ["neighbor", "Hi! Is there much writing in the book?"],
      ["student", "Only a little pencil in the first two chapters."],
      ["neighbor", "Great, I'll check which edition my section uses and let you know."],
      ["student", "Sounds good."],
    ],
  },
  {
    about: "27-inch monitor",
    lines: [
      ["student", "Is this still available?"],
      ["seller", "It is. I can meet at the library after 3."],
      ["student", "3:30 at the front desk?"],
      ["seller", "Works for me. I'll bring the stand and the cable."],
    ],
  },
];

export async function seedConversation(cast, listings) {
  for (const { about, lines } of CONVERSATIONS) {
    const [[buyer]] = lines;
    const { body: thread } = await cast[buyer].post("/threads", {
      listingId: listings.find(({ title }) => title === about).id,
    });
    for (const [speaker, text] of lines) {
      const client = await connectToChat(cast.url, cast[speaker].token);
      const { seq, error } = await client.say(thread.id, text);
      await client.close();
      if (error) throw new Error(`A message about "${about}" was refused. ${error.message}`);
      await cast[speaker].put(`/threads/${thread.id}/read`, { seq });
    }
  }
}
