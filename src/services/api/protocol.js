/** The rules of the API that the app and the server share. */
import { string } from 'yup';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_PUSH_COUNT = 25;
export const MAX_ANCESTOR_COUNT = 200;

const MAX_EMAIL_LENGTH = 254;

// email() excludes line breaks, commas, quotes and brackets, so an address cannot add a mail header or a recipient.
const emailSchema = string()
  .required()
  .max(MAX_EMAIL_LENGTH)
  .email()
  .matches(/@.+\./);

/** Returns the address in lower case without outer spaces, or null when `input` is not one address. */
export const normalizeEmail = input => {
  const email = input.trim().toLowerCase();
  return emailSchema.isValidSync(email) ? email : null;
};

export const STATIC_PAGE_NAMES = ['privacy', 'delete-account'];

export const getStaticPagePath = (pageName, language) =>
  language === 'en' ? `/${pageName}` : `/${language}/${pageName}`;
