import { test } from 'node:test';
import { expect } from 'expect';

import en from '../../../src/locales/en/index.js';
import fr from '../../../src/locales/fr/index.js';

const listMessages = (resources, prefix = '') =>
  Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listMessages(value, `${prefix}${key}.`),
  );

const mapKeysToPlaceholders = resources =>
  Object.fromEntries(
    listMessages(resources).map(([key, message]) => [
      key,
      [...new Set(message.match(/{{.*?}}/g))].sort(),
    ]),
  );

test('French has every English message, with the same placeholders', () => {
  expect(mapKeysToPlaceholders(fr)).toEqual(mapKeysToPlaceholders(en));
});

test('French punctuation cannot wrap away from its word', () => {
  const breakableMessages = listMessages(fr).filter(([, message]) =>
    / [:;?!»]|« /.test(message),
  );

  expect(breakableMessages).toEqual([]);
});
