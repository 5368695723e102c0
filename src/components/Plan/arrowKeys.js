/** By `KeyboardEvent.key` in lower case. */
export const DIRECTIONS_BY_KEY = {
  arrowleft: [-1, 0],
  arrowright: [1, 0],
  arrowup: [0, -1],
  arrowdown: [0, 1],
};

/** Returns the direction of an arrow key's `event`, or undefined. With Alt or Meta, the key is the browser's. */
export const getArrowDirection = ({ key, altKey, metaKey }) =>
  altKey || metaKey ? undefined : DIRECTIONS_BY_KEY[key.toLowerCase()];
