import { appendFile, read, stat, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';

// Bytes cross to native code as base64; a whole 50 MB file would exhaust Android's Java heap.
const CHUNK_BYTES = 3 * 1024 * 1024;

export const readBinaryFile = async path => {
  const bytes = new Uint8Array((await stat(path)).size);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, bytes.length - offset);
    bytes.set(toByteArray(await read(path, length, offset, 'base64')), offset);
  }
  return bytes;
};

export const writeBinaryFile = async (path, bytes) => {
  const encodeChunk = offset =>
    fromByteArray(bytes.subarray(offset, offset + CHUNK_BYTES));
  await writeFile(path, encodeChunk(0), 'base64');
  for (let offset = CHUNK_BYTES; offset < bytes.length; offset += CHUNK_BYTES) {
    await appendFile(path, encodeChunk(offset), 'base64');
  }
};
