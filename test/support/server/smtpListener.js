import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

import { createInbox } from './inbox.js';

export const REJECTED_EMAIL = 'unknown-mailbox@example.com';

/** A real SMTP server on loopback. The `text` of a mail in its inbox is the raw message. */
export const startSmtpListener = async () => {
  const inbox = createInbox();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, session, callback) =>
      callback(
        address === REJECTED_EMAIL ? new Error(`No mailbox ${address}`) : null,
      ),
    onData: async (stream, { envelope }, callback) => {
      const text = await readText(stream);
      envelope.rcptTo.forEach(({ address }) =>
        inbox.sendMail({ to: address, text }),
      );
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    inbox,
    url: `smtp://127.0.0.1:${listener.address().port}`,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
};
