/** The room type of each key of `templates:roomNames`. */
export const ROOM_TYPES_BY_NAME_KEY = {
  balcony: 'other',
  courtyard: 'other',
  dining: 'living',
  ensuite: 'bath',
  guestBedroom: 'bedroom',
  hall: 'corridor',
  landing: 'corridor',
  mainBedroom: 'bedroom',
  porch: 'other',
  showerRoom: 'bath',
  stairwell: 'corridor',
  store: 'other',
  studioRoom: 'bedroom',
  study: 'other',
  veranda: 'other',
};

/** These have a wall only where an indoor room is beside them. */
export const OPEN_SIDED_KINDS = ['balcony', 'porch', 'veranda'];
