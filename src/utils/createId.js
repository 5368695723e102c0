const ID_LENGTH = 10;
const ID_RADIX = 36;

/** Returns an id for an element of one project. Project ids are UUIDs from `services.createUuid`. */
export const createId = () =>
  Math.floor(Math.random() * ID_RADIX ** ID_LENGTH)
    .toString(ID_RADIX)
    .padStart(ID_LENGTH, '0');
