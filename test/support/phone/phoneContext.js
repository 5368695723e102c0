/** A `node:vm` context with the globals of Hermes under React Native, and no others. */
import { createContext, runInContext } from 'node:vm';

const GLOBALS_MISSING_ON_HERMES = [
  'WebAssembly',
  'SharedArrayBuffer',
  'Atomics',
  'FinalizationRegistry',
  'Array.prototype.toSorted',
  'Object.groupBy',
  'Map.groupBy',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Intl.NumberFormat.prototype.formatToParts',
];

const SETUP_SCRIPT = `
  ${GLOBALS_MISSING_ON_HERMES.map(path => `delete globalThis.${path};`).join('\n')}
  globalThis.global = globalThis.window = globalThis.self = globalThis;
`;

class Utf8TextDecoder extends TextDecoder {
  constructor(...args) {
    super(...args);
    if (this.encoding !== 'utf-8') {
      throw new RangeError(`Unknown encoding: ${args[0]}`);
    }
  }
}

export const createPhoneContext = () => {
  const context = createContext({
    console,
    setTimeout,
    clearTimeout,
    setImmediate,
    queueMicrotask,
    atob,
    btoa,
    AbortController,
    // Expo installs these two.
    structuredClone,
    TextDecoder: Utf8TextDecoder,
    performance: { now: () => performance.now() },
    navigator: { product: 'ReactNative' },
    process: { env: {} },
  });
  runInContext(SETUP_SCRIPT, context);

  const ContextUint8Array = runInContext('Uint8Array', context);
  context.TextEncoder = class extends TextEncoder {
    encode(text) {
      return new ContextUint8Array(super.encode(text));
    }
  };
  return context;
};
