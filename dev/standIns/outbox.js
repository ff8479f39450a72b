export const lastCodeIn = (messages, login) =>
  messages
    .findLast(message => message.to === login)
    ?.text.match(/code is (\d+)/)[1];

/** Stands in for mail or SMS, and keeps what would have been sent. */
export function createOutbox() {
  const messages = [];
  return {
    messages,
    send: async message => void messages.push(message),
    lastCodeFor: login => lastCodeIn(messages, login),
  };
}
