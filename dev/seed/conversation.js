export async function seedConversation() {}
