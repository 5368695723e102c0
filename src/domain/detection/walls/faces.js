import { sumBy } from '../../geometry/collections.js';
import { sliceBand } from '../band.js';
import { measureProfile } from '../profile.js';

const FACE_MARGIN = 0.035;
const FACE_DEPTH = 0.06;
/** Returns the offset at which the profile, read from outside, reaches half of its first peak, and the ink in that line. */
const findFace = (offsets, values) => {
  const step = Math.abs(offsets[1] - offsets[0]);
  const near = values.slice(0, Math.ceil((FACE_MARGIN + FACE_DEPTH) / step));
  const peak = Math.max(...near);
  let index = near.findIndex(value => value >= 0.75 * peak);
  const level = (peak + Math.min(...near.slice(0, index + 1))) / 2;
  while (index > 0 && near[index - 1] > level) {
    index--;
  }
  const share =
    index > 0 ? (near[index] - level) / (near[index] - near[index - 1]) : 0;
  const offset =
    index > 0
      ? offsets[index] + share * (offsets[index - 1] - offsets[index])
      : offsets[Math.round(FACE_MARGIN / step)];
  let last = index;
  while (near[last + 1] > level) last++;
  return {
    offset,
    width: (last - index + 1) * step,
    weight: (sumBy(near, value => value) * step) / 255,
  };
};

export const refineFaces = (piece, darkness) => {
  const { offsets, values } = measureProfile(darkness, piece, FACE_MARGIN, 0.5);
  const first = findFace(offsets, values);
  const second = findFace(offsets.reverse(), values.reverse());
  return {
    ...sliceBand(piece, 0, piece.length, (first.offset + second.offset) / 2),
    thickness: Math.max(0.01, second.offset - first.offset),
    inkWidth:
      (sumBy(values, value => value) * darkness.metresPerPixel) / 2 / 255,
    outlineWidth: Math.min(first.width, second.width),
    faceWeight: Math.min(first.weight, second.weight),
  };
};
