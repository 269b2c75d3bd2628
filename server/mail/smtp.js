import { isLoopback } from "../settings/host.js";

// Nodemailer reads a URL's options from its query. The TLS ones are set last, so that SMTP_URL cannot weaken them.
function connectionUrl(smtpUrl) {
  const url = new URL(smtpUrl);
  const local = isLoopback(url);
  const options = {
    connectionTimeout: 8000,
    greetingTimeout: 8000,
    socketTimeout: 15_000,
    requireTLS: !local,
    ignoreTLS: local,
    opportunisticTLS: false,
  };
  for (const [name, value] of Object.entries(options)) url.searchParams.set(name, value);
  return url.href;
}

/** The mail interface: `send({ to, subject, text, headers? })` and `verify()`. Both reject when mail cannot go. */
export function createMail({ smtpUrl }, { mailFrom }) {
  if (!smtpUrl) {
    const refuse = () => Promise.reject(new Error("SMTP_URL is not set, so no mail can be sent."));
    return { send: refuse, verify: refuse };
  }
  const transport = async () =>
    (await import("nodemailer")).createTransport(connectionUrl(smtpUrl), { from: mailFrom });
  return {
    // As an object the recipient is never read as a list of addresses.
    send: async ({ to, ...message }) => (await transport()).sendMail({ ...message, to: { address: to } }),
    verify: async () => (await transport()).verify(),
  };
}
