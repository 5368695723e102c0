import { mapInSlices } from '../../../utils/slices.js';
import {
  getBoxCorners,
  getBoxPoint,
  getPieceBox,
  growBox,
} from '../../furniture/boxes.js';
import { FURNITURE_MODELS, getLevelFurniture } from '../../furniture/index.js';
import { createAxis } from '../../geometry/segment.js';
import { FLOOR_THICKNESS } from '../dimensions.js';
import { addPolygon, createShadeSurface, liftTo, UP } from '../mesh/faces.js';
import { createFrame } from '../mesh/solids.js';
import { BATHROOM_MODELS } from './bathroomModels.js';
import { BEDROOM_MODELS } from './bedroomModels.js';
import { KITCHEN_MODELS } from './kitchenModels.js';
import { LIVING_MODELS } from './livingModels.js';

const MODEL_BUILDERS = {
  ...BATHROOM_MODELS,
  ...BEDROOM_MODELS,
  ...KITCHEN_MODELS,
  ...LIVING_MODELS,
};

const CORE_SHADE = createShadeSurface([0.22, 0.22, 0.22, 0.22]);
const FRINGE_SHADE = createShadeSurface([0.22, 0.22, 0, 0]);
const FRINGE_WIDTH = 0.1;

/** The sun does not reach indoors, so without this a piece would seem to float. */
const addContactShade = (mesh, box, elevation) => {
  const [inner, outer] = [-FRINGE_WIDTH, FRINGE_WIDTH].map(margin =>
    getBoxCorners(growBox(box, margin)).map(point => liftTo(point, elevation)),
  );
  addPolygon(mesh, CORE_SHADE, inner, UP);
  inner.forEach((point, index) => {
    const next = (index + 1) % inner.length;
    addPolygon(
      mesh,
      FRINGE_SHADE,
      [point, inner[next], outer[next], outer[index]],
      UP,
    );
  });
};

export const addPiece = (mesh, piece, elevation) => {
  const box = getPieceBox(piece);
  const backAxis = createAxis(
    getBoxPoint(box, [0, -box.depth / 2]),
    getBoxPoint(box, [1, -box.depth / 2]),
  );
  MODEL_BUILDERS[piece.model](
    createFrame(mesh, backAxis, elevation),
    FURNITURE_MODELS[piece.model],
  );
  addContactShade(mesh, box, elevation);
};

export const addFurniture = (mesh, project, level) =>
  mapInSlices(getLevelFurniture(project, level), piece =>
    addPiece(mesh, piece, level.elevation + FLOOR_THICKNESS),
  );
