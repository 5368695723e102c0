import {
  addMirrorImage,
  counterWindow,
  door,
  entranceDoor,
  highWindow,
  narrowDoor,
  openSide,
  passage,
  room,
  stair,
  standardWindow,
  walledSide,
  wideWindow,
} from './notation.js';

export const villa = {
  id: 'villa',
  wallThickness: 0.2,
  roof: { type: 'hip' },
  levels: [
    [
      room(
        'hall',
        [4.7, 5.6, 7.1, 13],
        entranceDoor('S', 'start'),
        stair('E', 1.3),
      ),
      room(
        'living',
        [0, 7.2, 4.7, 13],
        passage('E', 2.6, 1.5),
        wideWindow('S'),
        wideWindow('W'),
      ),
      room('dining', [0, 3.4, 4.7, 7.2], openSide('S'), wideWindow('W')),
      room(
        'kitchen',
        [0, 0, 4.7, 3.4],
        door('S', 'end'),
        door('E', 'start'),
        counterWindow('N'),
        counterWindow('W'),
      ),
      room(
        'wc',
        [4.7, 3.4, 7.1, 5.6],
        narrowDoor('S', 'start'),
        highWindow('N'),
      ),
      room(
        'guestBedroom',
        [7.1, 3.4, 11.1, 7.4],
        door('W', 2.5),
        standardWindow('E', 'center', 1.5),
      ),
      room(
        'ensuite',
        [7.1, 7.4, 11.1, 9.2],
        narrowDoor('N', 'start'),
        highWindow('E'),
      ),
      room('study', [7.1, 9.2, 11.1, 13], door('W', 'end'), wideWindow('S')),
      room('veranda', [0, 13, 7.1, 15.1]),
    ],
    [
      room(
        'landing',
        [4.7, 5.6, 7.1, 13],
        door('S', 'start'),
        standardWindow('S', 'end', 0.9),
      ),
      room('mainBedroom', [0, 9, 4.7, 13], door('E', 'start'), wideWindow('S')),
      room(
        'ensuite',
        [0, 7.2, 3.2, 9],
        narrowDoor('S', 'end'),
        highWindow('W'),
      ),
      room('store', [3.2, 7.2, 4.7, 9], narrowDoor('E', 'start')),
      room('bedroom', [0, 3.4, 4.7, 7.2], door('E', 'end'), wideWindow('W')),
      room(
        'bath',
        [4.7, 3.4, 7.1, 5.6],
        narrowDoor('S', 'start'),
        highWindow('N'),
      ),
      room(
        'bedroom',
        [7.1, 3.4, 11.1, 7.4],
        door('W', 2.5),
        standardWindow('E', 'center', 1.5),
      ),
      room('bedroom', [7.1, 9.2, 11.1, 13], door('W', 'end'), wideWindow('S')),
      room(
        'ensuite',
        [7.1, 7.4, 11.1, 9.2],
        narrowDoor('S', 'start'),
        highWindow('E'),
      ),
      room('balcony', [0, 13, 7.1, 15.1]),
    ],
  ],
};

export const duplex = {
  id: 'duplex',
  wallThickness: 0.2,
  dwellingCount: 2,
  roof: { type: 'gable', pitchDeg: 20 },
  levels: [
    addMirrorImage(6.6, [
      room(
        'hall',
        [4.2, 2, 6.6, 9.2],
        entranceDoor('S', 'start'),
        stair('E', 1.2),
      ),
      room(
        'living',
        [0, 3.2, 4.2, 9.2],
        passage('E', 3.4, 1.2),
        wideWindow('S'),
        wideWindow('W'),
      ),
      room(
        'kitchen',
        [0, 0, 4.2, 3.2],
        door('S', 'end'),
        door('N', 'end'),
        counterWindow('N', 0.9),
      ),
      room('wc', [4.2, 0, 6.6, 2], narrowDoor('S', 'start'), highWindow('N')),
      room('porch', [4.2, 9.2, 6.6, 10.8], walledSide('E')),
    ]),
    addMirrorImage(6.6, [
      room('landing', [4.2, 2, 6.6, 9.2], counterWindow('S')),
      room(
        'mainBedroom',
        [0, 5.4, 4.2, 9.2],
        door('E', 'end'),
        wideWindow('S'),
      ),
      room(
        'ensuite',
        [0, 3.7, 4.2, 5.4],
        narrowDoor('S', 'end'),
        highWindow('W'),
      ),
      room(
        'bedroom',
        [0, 0, 4.2, 3.7],
        door('E', 'end'),
        standardWindow('N', 'center', 1.5),
      ),
      room('bath', [4.2, 0, 6.6, 2], narrowDoor('S', 'start'), highWindow('N')),
    ]),
  ],
};

const createApartmentLevel = (outdoorKind, ...stairwellFeatures) => [
  room(
    'stairwell',
    [8.9, 1.4, 11.5, 9],
    standardWindow('N'),
    ...stairwellFeatures,
  ),
  ...addMirrorImage(10.2, [
    room(
      'living',
      [4.7, 3.6, 8.9, 9],
      entranceDoor('E', 'end', 0.9),
      door('S', 'start'),
      wideWindow('S', 1.2),
    ),
    room('kitchen', [5.5, 0, 8.9, 3.6], door('S', 'start'), counterWindow('N')),
    room('corridor', [2.4, 3.6, 4.7, 5.3], passage('E')),
    room('mainBedroom', [0, 5.3, 4.7, 9], door('N', 'end'), wideWindow('S')),
    room(
      'ensuite',
      [0, 3.6, 2.4, 5.3],
      narrowDoor('S', 'end'),
      highWindow('W', 0.83),
    ),
    room('bedroom', [0, 0, 3.6, 3.6], door('S', 'end'), standardWindow('N')),
    room('bath', [3.6, 0, 5.5, 3.6], narrowDoor('S', 'start'), highWindow('N')),
    room(outdoorKind, [4.7, 9, 8.9, 10.6]),
  ]),
];

export const apartmentBlock = {
  id: 'apartmentBlock',
  wallThickness: 0.2,
  dwellingCount: 6,
  roof: { type: 'flat', overhang: 0.3 },
  levels: [
    createApartmentLevel(
      'veranda',
      entranceDoor('S', 'center', 1.2),
      stair('E', 1.2),
    ),
    createApartmentLevel('balcony', standardWindow('S'), stair('E', 1.2)),
    createApartmentLevel('balcony', standardWindow('S')),
  ],
};
