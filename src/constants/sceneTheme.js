/** The colours and light of the 3D scene, and the sizes of the viewer's own controls. */

/** A finish's `color` is a key of its kind's palette. */
export const finishPalettes = {
  render: { cement: '#BDB8AE' },
  paint: {
    white: '#F7F5F0',
    cream: '#F3E8D2',
    sand: '#E6CFA6',
    ochre: '#E3B45F',
    terracotta: '#C97B5A',
    rose: '#E7BDB4',
    sage: '#B4C4A4',
    teal: '#6FA7A3',
    sky: '#B3CFE3',
    navy: '#4A6285',
    grey: '#C5C7C9',
    charcoal: '#5D6268',
  },
  tile: {
    white: '#F4F5F4',
    cream: '#E9DDC8',
    sand: '#D6BC98',
    terracotta: '#BE7350',
    sage: '#AEC2AE',
    sky: '#A9CBDD',
    grey: '#B4B7BA',
    charcoal: '#5B6066',
  },
};

export const defaultFinishColors = {
  facade: { render: 'cement', paint: 'cream', tile: 'sand' },
  wall: { render: 'cement', paint: 'cream', tile: 'white' },
  floor: { render: 'cement', paint: 'grey', tile: 'sand' },
  ceiling: { render: 'cement', paint: 'white', tile: 'white' },
};

export const houseColors = {
  plinth: '#8E867C',
  step: '#CFC8BC',
  trim: '#FBFAF7',
  wallCut: '#39414D',
  windowFrame: '#3B4148',
  glassTop: '#A9CDE6',
  glassBottom: '#2F4A60',
  entranceDoor: '#80502F',
  entrancePanel: '#935F39',
  innerDoor: '#C0946A',
  innerPanel: '#CDA47B',
  handle: '#D5D8DB',
  railing: '#3B4148',
  handrail: '#8A5A36',
  tread: '#B98C60',
  lamp: '#FFFBEA',
  metalSheet: '#B2523F',
  clayTile: '#D27A4E',
  concreteTile: '#737B85',
  roofSlab: '#B9B7B1',
  flashing: '#6D6A68',
  shade: '#1C140C',
};

export const furnitureColors = {
  oak: '#C79E72',
  lightOak: '#DBBB94',
  walnut: '#77523A',
  linen: '#F8F6F1',
  upholstery: '#52708C',
  cushion: '#6585A1',
  accent: '#DCA247',
  rust: '#B9694A',
  rustCushion: '#C87B5B',
  blanket: '#6F9C97',
  cabinet: '#6C8A7D',
  worktop: '#EFECE6',
  steel: '#C4C9CE',
  darkSteel: '#868D94',
  black: '#23262B',
  screen: '#151B26',
  ceramic: '#FFFFFF',
  water: '#BFDDE8',
  pot: '#B9714F',
  leaf: '#4E8A4A',
};

export const siteColors = {
  lawn: '#8CB160',
  paving: '#D9D0C0',
  trunk: '#6F5640',
  leaves: ['#5C9148', '#74A34E', '#4C8248'],
  blossom: '#D9658F',
  zenith: '#4F97DE',
  sky: '#8FC2EE',
  horizon: '#DCEBF0',
  haze: '#CFE0D2',
  farHills: '#B2CCD2',
  nearHills: '#A3C2AE',
  cloud: '#FFFFFF',
};

/** Indoors there is no bounced light to compute, so the ambient light stands in for it. */
export const sceneLights = {
  outdoor: {
    sky: '#E9F1FF',
    ground: '#DDD5C6',
    ambientIntensity: 2.1,
    sun: '#FFF3DE',
    sunIntensity: 2.1,
    fillIntensity: 0.75,
  },
  indoor: {
    sky: '#F6F8FF',
    ground: '#FDFEFF',
    ambientIntensity: 2.8,
    sun: '#FFF3DE',
    sunIntensity: 1.7,
    fillIntensity: 0.6,
  },
};

export const viewerSizes = {
  joystick: 124,
  joystickKnob: 52,
  swatch: 32,
  sliderThumb: 24,
  sliderTrack: 6,
  minControlsWidth: 300,
  controlsWidth: 400,
};
