/** Records `{ to, subject, text, html }` messages in place of sending them. Set `down` to refuse each one. */
export function createFakeMailer() {
  const mailer = {
    messages: [],
    down: false,
    async send(message) {
      if (mailer.down) throw new Error('The mail server is down.');
      mailer.messages.push(message);
    },
  };
  return mailer;
}
