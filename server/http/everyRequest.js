/** Sets the headers that every answer carries and logs one line. The web app's pages add their own policy. */
export function everyRequest({ settings, log }) {
  const headers = new Map([
    ["X-Content-Type-Options", "nosniff"],
    ["Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'"],
    ["Referrer-Policy", "no-referrer"],
  ]);
  if (settings.publicUrl.startsWith("https:")) headers.set("Strict-Transport-Security", "max-age=31536000");

  return (request, response, next) => {
    const start = performance.now();
    response.setHeaders(headers);
    response.on("finish", () => {
      // The route's pattern and not the address, which can hold a token or a search.
      const route = request.route?.path ?? (request.baseUrl || "-");
      log.info(`${request.method} ${route} ${response.statusCode} ${Math.round(performance.now() - start)}ms`);
    });
    next();
  };
}
