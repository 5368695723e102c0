/** The drawing's public interface. docs/drawing.md describes the format. */
export { drawLevel } from './drawLevel.js';
export { getOpeningSchedule } from './openingSchedule.js';
export { getPathData } from './pathData.js';
export { createDrawing, flattenShapes, getBaselinePoint } from './shapes.js';
export { CAP_HEIGHT } from './textMetrics.js';
