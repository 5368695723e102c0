import { readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';

export const readBinaryFile = async path =>
  toByteArray(await readFile(path, 'base64'));

export const writeBinaryFile = (path, bytes) =>
  writeFile(path, fromByteArray(bytes), 'base64');
