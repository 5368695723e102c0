/** The unit of each measure that a working can name. Their wording is `catalog:measures.<name>`. */

const MEASURE_NAMES_BY_UNIT = {
  m: `wall trench perimeter profileAllowance width depth height thickness lengthEach
    lintel beam ridge valley abutment eaves verge stairSlope balconyEdge slabEdge
    windowWidth doorways ventStack parapetEdge`,
  'm²': `footprint clearedGround strippedGround builtArea padArea padOverStrip innerArea
    openings upperFloor roofSlab roofSlope stairSoffit risers gable parapet
    beamFaces columnFaces lintelSoffits window wallFaces reveals facade floor
    thresholds ceiling splashback wallArea overhang`,
  'm³': 'excavation concrete buriedWall surplusSoil stairSteps',
  'kg/m³': 'steelRate',
  'm³/m²': 'volumeRate',
  'm/m²': 'lengthRate',
  factor: 'bulking',
  count: `buildings dwellings storeys columns doors windows downpipes fixtures wcs
    kitchens bathrooms wetRooms courtyards outfalls tanks faces inRooms outside`,
};

export const MEASURE_UNITS = Object.fromEntries(
  Object.entries(MEASURE_NAMES_BY_UNIT).flatMap(([unit, names]) =>
    names.split(/\s+/).map(name => [name, unit]),
  ),
);
