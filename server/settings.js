import { number, object, string } from 'yup';

// Messages never quote a value, because the URLs hold passwords.
const createRequiredSchema = (pattern, example) =>
  string()
    .required(({ path }) => `${path} is not set. Example: ${example}`)
    .matches(pattern, {
      excludeEmptyString: true,
      message: ({ path }) => `${path} is not valid. Example: ${example}`,
    });

const PORT_MESSAGE = 'PORT must be an integer from 0 to 65535.';

const settingsSchema = object({
  DATABASE_URL: createRequiredSchema(
    /^postgres(ql)?:\/\//,
    'postgres://user:password@localhost/lintel',
  ),
  SMTP_URL: createRequiredSchema(
    /^smtps?:\/\/./,
    'smtps://user:password@mail.example.com',
  ),
  MAIL_FROM: createRequiredSchema(/^.+@.+$/, 'Lintel <sign-in@example.com>'),
  PORT: number()
    .typeError(PORT_MESSAGE)
    .integer(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65535, PORT_MESSAGE)
    .default(3000),
  HOST: string().default('0.0.0.0'),
  TRUST_PROXY: string().default('loopback,uniquelocal'),
});

/** Returns the settings in `environment`, or throws an error with one line for each missing or invalid one. */
export const readSettings = environment => {
  const values = Object.keys(settingsSchema.fields).map(name => [
    name,
    environment[name] || undefined,
  ]);
  try {
    return settingsSchema.validateSync(Object.fromEntries(values), {
      abortEarly: false,
    });
  } catch (error) {
    throw new Error(error.errors.join('\n'));
  }
};
