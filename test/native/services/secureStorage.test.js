import { keychainItems } from '../../support/native/phoneAccountModules.js';

import { secureStorage } from '../../../src/services/phone/secureStorage.js';

test('secure storage returns a value until it is removed', async () => {
  await secureStorage.setItem('session', 'secret');
  const storedValue = await secureStorage.getItem('session');
  await secureStorage.removeItem('session');
  expect([storedValue, await secureStorage.getItem('session')]).toEqual([
    'secret',
    null,
  ]);
});

test('a keychain item does not move to another phone', async () => {
  await secureStorage.setItem('session', 'secret');
  expect([...keychainItems.values()][0].accessible).toMatch(/ThisDeviceOnly$/);
});
