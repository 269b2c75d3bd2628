import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback that keeps what it receives in `messages`, oldest first. */
export async function startInbox({ port = 0 } = {}) {
  const messages = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text, headers }) => {
        for (const { address } of envelope.rcptTo)
          messages.push({ to: address, subject, text, headers, at: new Date() });
        done();
      }, done);
    },
  });
  // A sender that hangs up halfway is no reason to stop.
  smtp.on("error", () => {});
  const listener = smtp.listen(port, "127.0.0.1");
  await once(listener, "listening");

  return {
    port: listener.address().port,
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    to: (address) => messages.filter((message) => message.to === address),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

export const signInCodeOf = (message) => message.text.match(/\b\d{8}\b/)?.[0];
