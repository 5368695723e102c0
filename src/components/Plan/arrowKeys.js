/** By `KeyboardEvent.key` in lower case. */
export const DIRECTIONS_BY_KEY = {
  arrowleft: [-1, 0],
  arrowright: [1, 0],
  arrowup: [0, -1],
  arrowdown: [0, 1],
};
