import { ROUTE_TABLE } from "./routeTable.js";

const CALLER_IN = {
  guest: ({ server }) => server.guest,
  student: ({ student }) => student,
  anotherStudent: ({ server }) => server.signUp(),
  // The owner, to be banned once the scene is set, so that only the ban can be what refuses them.
  banned: ({ student }) => student,
  moderator: ({ server }) => server.signUp("Casey", { role: "moderator" }),
};

/** A valid call to a route. Each gets its own accounts and things, since many change or delete what they touch. */
export async function stageCall({ server, moderator }, route, role) {
  const [, { at, body } = {}] = ROUTE_TABLE[route];
  const scene = { server, moderator, student: await server.signUp() };
  const caller = (scene.caller = await CALLER_IN[role](scene));
  const [param, content] = [await at?.(scene), await body?.(scene)];
  const [method, path] = route.split(" ");
  return { caller, param, content, send: () => caller.call(method, path.replace(/:\w+/, param), content) };
}
