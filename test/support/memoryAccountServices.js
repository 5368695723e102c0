import { createEmitter } from '../../src/utils/createEmitter.js';

export const createMemorySecureStorage = () => {
  const items = new Map();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async key => items.delete(key),
  };
};

/** `setState` takes `isOnline` or `isForeground`, and notifies the app. */
export const createMemoryNetwork = () => {
  const emitter = createEmitter();
  const state = { isOnline: true, isForeground: true };
  return {
    isOnline: async () => state.isOnline,
    isForeground: () => state.isForeground,
    subscribe: emitter.subscribe,
    setState: changes => {
      Object.assign(state, changes);
      emitter.emit();
    },
  };
};

/** The default backend is that of a build with no server. */
export const createMemoryAccountServices = () => ({
  secureStorage: createMemorySecureStorage(),
  network: createMemoryNetwork(),
  backend: { serverUrl: null },
});

/** Returns one `tabChannel` for each tab. Like BroadcastChannel, it does not deliver to the sender. */
export const createTabChannels = tabCount => {
  const emitters = Array.from({ length: tabCount }, createEmitter);
  return emitters.map(ownEmitter => ({
    subscribe: ownEmitter.subscribe,
    publish: message =>
      emitters
        .filter(emitter => emitter !== ownEmitter)
        .forEach(({ emit }) => emit(message)),
  }));
};
