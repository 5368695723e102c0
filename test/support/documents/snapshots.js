import { createHash } from 'node:crypto';
import jpeg from 'jpeg-js';

const WIDTH = 160;
const HEIGHT = 120;

/** Returns a snapshot of one colour, with its JPEG `bytes`. */
export const createSnapshotImage = ([red, green, blue]) => {
  const data = Buffer.alloc(
    WIDTH * HEIGHT * 4,
    Buffer.from([red, green, blue, 255]),
  );
  const bytes = new Uint8Array(
    jpeg.encode({ width: WIDTH, height: HEIGHT, data }, 90).data,
  );
  const mediaId = createHash('sha256').update(bytes).digest('hex');
  return {
    bytes,
    snapshot: {
      id: mediaId.slice(0, 10),
      mediaId,
      width: WIDTH,
      height: HEIGHT,
      createdAt: '2027-01-01T00:00:00.000Z',
    },
  };
};
