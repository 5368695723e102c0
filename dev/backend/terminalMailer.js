/** A mailer that prints each subject, which holds the sign-in code, and keeps the last one. */
export const createTerminalMailer = () => {
  const mailer = {
    lastMailSummary: 'No mail yet.',
    sendMail: async ({ to, subject }) => {
      mailer.lastMailSummary = `Mail to ${to}: ${subject}`;
      console.log(`\n${mailer.lastMailSummary}\n`);
    },
  };
  return mailer;
};
