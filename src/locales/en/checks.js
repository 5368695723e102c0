export default {
  title: 'Plan checks',
  button_one: 'Plan checks: {{count}} thing to fix',
  button_other: 'Plan checks: {{count}} things to fix',
  buttonPassed: 'Plan checks: all passed',
  allPassed: 'Nothing to fix: the walls close, and every room can be reached.',
  wallNotClosed: {
    title: 'A wall does not close',
    hint: 'Drag its end onto another wall. A space left open is not counted as a room.',
  },
  openingDoesNotFit: {
    title: 'A door or window does not fit',
    hint: 'Move it or make it smaller.',
  },
  stairCrossesWall: {
    title: 'A stair runs into a wall',
    hint: 'Move it, turn it or make it shorter.',
  },
  stairWithoutLanding: {
    title: 'A stair leads nowhere',
    hint: 'Its top must arrive in a room on the level above.',
  },
  roomMayBeYard: {
    title: '{{room}} may be a yard or a terrace',
    hint: 'It is priced with a floor and a roof. If that is right, set its type. If not, turn on Courtyard for the space that is open to the sky.',
  },
  roomUnreachable: {
    title: '{{room}} has no way in',
    hint: 'Add a door or a passage that connects it to the entrance.',
  },
  bedroomWithoutWindow: {
    title: '{{room}} has no window',
    hint: 'Add one on an outside wall, for light and air.',
  },
  levelWithoutStair: {
    title: '{{level}} has no stair',
    hint: 'Add a stair on the level below.',
  },
  noKitchen: {
    title: 'The house has no kitchen',
    hint: 'Set a room’s type to Kitchen, so that its sink and counter are priced.',
  },
  noBathroom: {
    title: 'The house has no bathroom',
    hint: 'Set a room’s type to Bathroom, so that its plumbing is priced.',
  },
};
