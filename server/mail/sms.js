/**
 * The SMS interface: `send({ to, text })` and `verify()`, which reject when a text cannot go. It mails
 * `15555550100@gateway` for +15555550100, and is null where the settings name no mail-to-SMS gateway.
 */
export function createSms(mail, { smsGateway }) {
  if (!smsGateway) return null;
  return {
    send: ({ to, text }) => mail.send({ to: `${to.replace("+", "")}@${smsGateway}`, text }),
    verify: () => mail.verify(),
  };
}
