import { createHash } from 'node:crypto';

export const hashSha256 = data =>
  createHash('sha256').update(data).digest('hex');
