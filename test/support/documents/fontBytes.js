import { readFileSync } from 'node:fs';

// Relative to the project root, where npm runs tests and benchmarks.
const readFont = weight =>
  new Uint8Array(
    readFileSync(
      `node_modules/@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
    ),
  );

export const FONT_BYTES = {
  regular: readFont('400Regular'),
  semibold: readFont('600SemiBold'),
};
