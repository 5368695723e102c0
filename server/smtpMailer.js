import nodemailer from 'nodemailer';

import { HttpError } from './httpError.js';

// nodemailer's defaults are minutes long, and a user is waiting.
const TIMEOUT_OPTIONS = [
  'connectionTimeout',
  'greetingTimeout',
  'socketTimeout',
];
const TIMEOUT_MS = 15_000;

export const createSmtpMailer = ({ smtpUrl, from }) => {
  const url = new URL(smtpUrl);
  for (const option of TIMEOUT_OPTIONS) {
    url.searchParams.set(option, url.searchParams.get(option) ?? TIMEOUT_MS);
  }
  const transport = nodemailer.createTransport(url.href);

  return {
    sendMail: ({ to, subject, text }) =>
      transport
        .sendMail({
          from,
          to: { name: '', address: to },
          subject,
          text,
          headers: { 'Auto-Submitted': 'auto-generated' },
        })
        .catch(({ code, responseCode = 'none' }) => {
          // The SMTP server's own message can quote the recipient.
          throw new HttpError(
            'mailFailed',
            `The mail was not sent: ${code}, SMTP status ${responseCode}.`,
          );
        }),
  };
};
