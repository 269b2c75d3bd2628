import http from "node:http";

function bornAs(Message, prototype) {
  class ExpressMessage extends Message {}
  Object.setPrototypeOf(ExpressMessage.prototype, prototype);
  return ExpressMessage;
}

/**
 * Express gives each request and response the app's prototypes. Changing a live object's prototype slows
 * every later use of it and keeps it in memory for longer, so Node is asked to make them that way to begin with.
 */
export function createServer(app) {
  const IncomingMessage = bornAs(http.IncomingMessage, app.request);
  const ServerResponse = bornAs(http.ServerResponse, app.response);
  app.request = IncomingMessage.prototype;
  app.response = ServerResponse.prototype;
  return http.createServer({ IncomingMessage, ServerResponse, requestTimeout: 120_000, keepAliveTimeout: 65_000 }, app);
}
