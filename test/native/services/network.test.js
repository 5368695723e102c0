import '../../support/native/phoneAccountModules.js';

import { AppState, DeviceEventEmitter } from 'react-native';

import { network } from '../../../src/services/phone/network.js';

const emitConnection = state =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

/** Resolves to the number of notifications that `emitEvents` causes on a Wi-Fi connection. */
const countNotifications = async emitEvents => {
  await network.isOnline();
  emitConnection({ type: 'wifi', isConnected: true });
  const listener = jest.fn();
  const unsubscribe = network.subscribe(listener);
  emitEvents();
  unsubscribe();
  return listener.mock.calls.length;
};

test('reading the connection makes no request', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ status: 204 });
  expect(await network.isOnline()).toBe(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('reports a lost connection', async () => {
  const count = await countNotifications(() =>
    emitConnection({ type: 'none', isConnected: false }),
  );
  expect([count, await network.isOnline()]).toEqual([1, false]);
});

test('ignores a change of signal strength', async () => {
  const count = await countNotifications(() =>
    emitConnection({
      type: 'wifi',
      isConnected: true,
      details: { strength: 40 },
    }),
  );
  expect(count).toBe(0);
});

test('reports leaving and entering the foreground', async () => {
  const count = await countNotifications(() => {
    const [, handleChange] = AppState.addEventListener.mock.calls.at(-1);
    ['inactive', 'background', 'active'].forEach(handleChange);
  });
  expect(count).toBe(2);
});
