/** Conversion between stored metric units and the units of a unit system. */

export const METRES_PER_INCH = 0.0254;
export const METRES_PER_FOOT = 0.3048;
export const INCHES_PER_FOOT = 12;

const IMPERIAL_UNITS = {
  m: { unit: 'ft', metricPerUnit: METRES_PER_FOOT },
  'm²': { unit: 'ft²', metricPerUnit: 0.09290304 },
  'm³': { unit: 'ft³', metricPerUnit: 0.028316846592 },
  kg: { unit: 'lb', metricPerUnit: 0.45359237 },
};

/**
 * Returns the unit in which `unitSystem` shows `metricUnit`. Divide a quantity
 * by `metricPerUnit` to convert it; multiply a unit price.
 */
export const getDisplayUnit = (metricUnit, unitSystem) =>
  (unitSystem === 'imperial' && IMPERIAL_UNITS[metricUnit]) || {
    unit: metricUnit,
    metricPerUnit: 1,
  };
