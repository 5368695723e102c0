/** The furniture's public interface. docs/viewer.md describes its rules. */
export { FURNITURE_MODELS, getFurnitureName } from './catalog.js';
export {
  autoPlaceFurniture,
  moveFurniture,
  removeFurniture,
  turnFurniture,
} from './edits.js';
export { getLevelFurniture, hasEditedFurniture } from './pieces.js';
export { reconcileFurniture } from './reconcileFurniture.js';
export { getFurnitureOutline, getFurnitureSymbol } from './symbols.js';
