import { randomUUID } from 'node:crypto';

export const createUniqueEmail = () =>
  `user-${randomUUID().slice(0, 8)}@example.com`;

export const getWrongCode = code => (code === '000000' ? '000001' : '000000');

/** A mailer that keeps each `{ to, text }`. */
export const createInbox = () => {
  const mails = [];
  const listMails = email => mails.filter(({ to }) => to === email);
  return {
    listMails,
    sendMail: async mail => mails.push(mail),
    readCode: email =>
      listMails(email)
        .at(-1)
        .text.match(/^\d{6}\b/m)[0],
  };
};
