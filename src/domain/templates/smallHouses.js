import {
  counterWindow,
  door,
  entranceDoor,
  highWindow,
  narrowDoor,
  openSide,
  passage,
  room,
  standardWindow,
  wideWindow,
} from './notation.js';

export const studio = {
  id: 'studio',
  wallThickness: 0.15,
  roof: { type: 'gable', pitchDeg: 22, overhang: 0.5 },
  levels: [
    [
      room(
        'studioRoom',
        [0, 2.25, 5.15, 6.6],
        entranceDoor('S', 'end', 0.9),
        wideWindow('S', 1),
        standardWindow('E'),
      ),
      room(
        'kitchen',
        [0, 0, 3, 2.25],
        passage('S', 'end', 0.9),
        counterWindow('N'),
      ),
      room(
        'bath',
        [3, 0, 5.15, 2.25],
        narrowDoor('S', 'start'),
        highWindow('N'),
      ),
      room('veranda', [0, 6.6, 5.15, 8.175]),
    ],
  ],
};

export const bedroom2 = {
  id: 'bedroom2',
  wallThickness: 0.15,
  roof: { type: 'gable', ridgeDirection: 'crosswise', pitchDeg: 20 },
  levels: [
    [
      room(
        'living',
        [0, 2.55, 4.35, 7.7],
        entranceDoor('S', 'end'),
        wideWindow('S', 0.6),
        standardWindow('W'),
      ),
      room(
        'kitchen',
        [0, 0, 4.35, 2.55],
        door('S', 'end'),
        door('N', 'end'),
        counterWindow('N', 0.9),
      ),
      room(
        'bedroom',
        [4.35, 5.7, 8.1, 9.45],
        door('N', 'start'),
        standardWindow('S', 'center', 1.5),
      ),
      room(
        'bedroom',
        [4.35, 0, 8.1, 3.55],
        door('S', 'start'),
        standardWindow('N', 'center', 1.5),
      ),
      room('corridor', [4.35, 3.55, 5.7, 5.7], passage('W')),
      room(
        'bath',
        [5.7, 3.55, 8.1, 5.7],
        narrowDoor('W', 'start'),
        highWindow('E'),
      ),
      room('veranda', [0, 7.7, 4.35, 9.45]),
    ],
  ],
};

export const bedroom3 = {
  id: 'bedroom3',
  wallThickness: 0.15,
  roof: { type: 'hip' },
  levels: [
    [
      room(
        'living',
        [0, 3.55, 5.65, 8.7],
        entranceDoor('S', 4),
        wideWindow('S', 1),
        wideWindow('W'),
      ),
      room('dining', [2.85, 0, 5.65, 3.55], openSide('S'), standardWindow('N')),
      room(
        'kitchen',
        [0, 0, 2.85, 3.55],
        door('E', 'end'),
        door('W', 'end'),
        counterWindow('N'),
      ),
      room('corridor', [5.65, 3.55, 10.2, 4.9], passage('W')),
      room(
        'mainBedroom',
        [5.65, 4.9, 10.2, 8.7],
        door('N', 'end'),
        wideWindow('S'),
      ),
      room(
        'ensuite',
        [10.2, 6.1, 12.35, 8.7],
        narrowDoor('W', 'start'),
        highWindow('E'),
      ),
      room(
        'bedroom',
        [5.65, 0, 9, 3.55],
        door('S', 'start'),
        standardWindow('N'),
      ),
      room(
        'bedroom',
        [9, 0, 12.35, 3.55],
        door('S', 'start'),
        standardWindow('N'),
      ),
      room(
        'bath',
        [10.2, 3.55, 12.35, 6.1],
        narrowDoor('W', 'start'),
        highWindow('E'),
      ),
      room('veranda', [0, 8.7, 5.65, 10.775]),
    ],
  ],
};

export const bedroom4 = {
  id: 'bedroom4',
  wallThickness: 0.15,
  roof: { type: 'gable', pitchDeg: 22 },
  levels: [
    [
      room(
        'living',
        [3.95, 3.55, 10.1, 9.45],
        entranceDoor('S', 3.4),
        wideWindow('S', 0.6),
        standardWindow('S', 4.7, 0.9),
      ),
      room('dining', [7.1, 0, 10.1, 3.55], openSide('S'), wideWindow('N')),
      room(
        'kitchen',
        [3.95, 0, 7.1, 3.55],
        door('E', 'end'),
        door('N', 'end'),
        counterWindow('N', 0.5),
      ),
      room(
        'mainBedroom',
        [10.1, 5.7, 14.45, 9.45],
        door('N', 'start'),
        standardWindow('S', 'center', 1.5),
      ),
      room('corridor', [10.1, 3.55, 11.45, 5.7], passage('W')),
      room(
        'bath',
        [11.45, 3.55, 14.45, 5.7],
        narrowDoor('W', 'start'),
        highWindow('E'),
      ),
      room(
        'bedroom',
        [10.1, 0, 14.45, 3.55],
        door('S', 'start'),
        standardWindow('N', 'center', 1.5),
      ),
      room(
        'bedroom',
        [0, 0, 3.95, 3.55],
        door('S', 'end'),
        standardWindow('N', 'center', 1.5),
      ),
      room('corridor', [2.6, 3.55, 3.95, 5.7], passage('E')),
      room(
        'bath',
        [0, 3.55, 2.6, 5.7],
        narrowDoor('E', 'start'),
        highWindow('W'),
      ),
      room(
        'bedroom',
        [0, 5.7, 3.95, 9.45],
        door('N', 'end'),
        standardWindow('S', 'center', 1.5),
      ),
      room('veranda', [3.95, 9.45, 10.1, 11.925]),
    ],
  ],
};
