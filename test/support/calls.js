import { accepted } from "../../dev/apiClient.js";

/** The status and code of a refused call, such as "409 already_decided". */
export async function refusal(call) {
  const { status, body } = await call;
  return `${status} ${body.error?.code}`;
}

/** Every item of a list, through all its pages. */
export async function everyItem(client, path) {
  const items = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await accepted(client.get(`${path}${path.includes("?") ? "&" : "?"}cursor=${cursor}`));
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
