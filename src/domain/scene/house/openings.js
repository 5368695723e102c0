/** Window frames, glass and sills; door frames and leaves. */
import { houseColors } from '../../../constants/sceneTheme.js';
import { MAX_LEAF_WIDTH } from '../../building/index.js';
import { add, rotatePoint, scale } from '../../geometry/point.js';
import { createAxis, getAxisPoint } from '../../geometry/segment.js';
import { FLOOR_THICKNESS } from '../dimensions.js';
import { addUpright } from '../mesh/faces.js';
import { createSurface, toTranslucentColor } from '../mesh/mesh.js';
import { createFrame, getSideSpan, getSpan } from '../mesh/solids.js';
import { getOutdoorSide } from './entrances.js';
import { HOUSE_SURFACES } from './surfaces.js';

const FRAME_WIDTH = 0.05;
const LINING_WIDTH = 0.025;
const SURROUND_WIDTH = 0.08;
const TRIM_PROJECTION = 0.02;
const MAX_PANE_WIDTH = 0.75;
const LEAF_THICKNESS = 0.04;
const OPEN_LEAF_ANGLE_DEG = 88;

// Cut joinery ends just under the cut walls, so that their tops are not coplanar.
const CUT_CLEARANCE = 0.01;

const CLEAR_GLASS = createSurface(houseColors.glassTop, 'glass', 0.12);

// From outside, glass mirrors the sky and hides most of the room.
const REFLECTIVE_GLASS = {
  material: 'glass',
  colors: ['glassBottom', 'glassBottom', 'glassTop', 'glassTop'].map(name =>
    toTranslucentColor(houseColors[name], 0.78),
  ),
};

/** Adds two jambs and a head of `width` inside the rectangle. */
const addArch = (
  { addBox },
  surface,
  [left, right],
  depths,
  [bottom, top],
  width,
) => {
  addBox(surface, [left, left + width], depths, [bottom, top - width]);
  addBox(surface, [right - width, right], depths, [bottom, top - width]);
  addBox(surface, [left, right], depths, [top - width, top]);
};

const addGlass = ({ mesh, level, cutHeight }, opening, outdoorSide) => {
  const { start, end, sillHeight, height } = opening;
  [1, -1].forEach(side =>
    addUpright(
      mesh,
      side === outdoorSide ? REFLECTIVE_GLASS : CLEAR_GLASS,
      { start, end, normal: scale(opening.normal, side) },
      level.elevation + sillHeight,
      level.elevation + Math.min(sillHeight + height, cutHeight),
    ),
  );
};

const addWindow = (context, frame, opening) => {
  const { windowFrame, trim } = HOUSE_SURFACES;
  const { width, sillHeight: bottom, thickness } = opening;
  const top = bottom + opening.height;
  const outdoorSide = opening.isExternal
    ? getOutdoorSide(context.level, opening)
    : 0;
  const depths = getSpan(Math.min(0.06, thickness / 2));
  const paneCount = Math.ceil(width / MAX_PANE_WIDTH);

  addArch(frame, windowFrame, [0, width], depths, [bottom, top], FRAME_WIDTH);
  frame.addBox(windowFrame, [0, width], depths, [bottom, bottom + FRAME_WIDTH]);
  for (let pane = 1; pane < paneCount; pane++) {
    frame.addBox(
      windowFrame,
      getSpan(FRAME_WIDTH, (width * pane) / paneCount),
      depths,
      [bottom, top],
    );
  }
  addGlass(context, opening, outdoorSide);
  if (outdoorSide !== 0) {
    const face = thickness / 2;
    addArch(
      frame,
      trim,
      getSpan(width + 2 * SURROUND_WIDTH, width / 2),
      getSideSpan(outdoorSide, face, face + TRIM_PROJECTION),
      [bottom, top + SURROUND_WIDTH],
      SURROUND_WIDTH,
    );
    frame.addBox(
      trim,
      getSpan(width + 3 * SURROUND_WIDTH, width / 2),
      getSideSpan(outdoorSide, face, face + 0.08),
      [bottom - 0.07, bottom],
    );
  }
};

/** `hingeSign` is 1 for a leaf hung at the opening's start, and -1 at its end. */
const addLeaf = (context, opening, hingeSign, width) => {
  const { mesh, level, cutHeight, areEntrancesOpen } = context;
  const { isExternal, swingSide, sillHeight } = opening;
  const height = opening.height - LINING_WIDTH;
  const angle = isExternal && !areEntrancesOpen ? 0 : OPEN_LEAF_ANGLE_DEG;
  const hinge = getAxisPoint(
    opening,
    hingeSign > 0 ? LINING_WIDTH : opening.width - LINING_WIDTH,
    (swingSide * (opening.thickness - LEAF_THICKNESS)) / 2,
  );
  const direction = rotatePoint(
    scale(opening.direction, hingeSign),
    angle * hingeSign * swingSide,
  );
  const { addBox } = createFrame(
    mesh,
    createAxis(hinge, add(hinge, direction)),
    level.elevation + sillHeight,
    cutHeight - sillHeight - 2 * CUT_CLEARANCE,
  );
  const { entranceDoor, entrancePanel, innerDoor, innerPanel, handle } =
    HOUSE_SURFACES;

  addBox(
    isExternal ? entranceDoor : innerDoor,
    [0, width],
    getSpan(LEAF_THICKNESS),
    [FLOOR_THICKNESS, height],
  );
  [
    [0.09, 0.42],
    [0.58, 0.93],
  ].forEach(fractions =>
    addBox(
      isExternal ? entrancePanel : innerPanel,
      getSpan(0.7 * width, width / 2),
      getSpan(LEAF_THICKNESS + 0.024),
      fractions.map(fraction => fraction * height),
      0.012,
    ),
  );
  addBox(
    handle,
    [width - 0.18, width - 0.05],
    getSpan(LEAF_THICKNESS + 0.07),
    getSpan(0.025, height / 2),
  );
};

const addDoor = (context, frame, opening) => {
  const { width, sillHeight, height, thickness, hinge } = opening;
  const overlap = SURROUND_WIDTH - LINING_WIDTH;
  addArch(
    frame,
    HOUSE_SURFACES.trim,
    [-overlap, width + overlap],
    getSpan(thickness + 2 * TRIM_PROJECTION),
    [sillHeight, sillHeight + height + overlap],
    SURROUND_WIDTH,
  );
  const hingeSigns =
    width > MAX_LEAF_WIDTH ? [1, -1] : [hinge === 'end' ? -1 : 1];
  hingeSigns.forEach(sign =>
    addLeaf(
      context,
      opening,
      sign,
      (width - 2 * LINING_WIDTH) / hingeSigns.length,
    ),
  );
};

const BUILDERS_BY_TYPE = { door: addDoor, window: addWindow };

/** An opening that does not fit its wall gets its hole and no joinery, which would hang in the air. */
export const addOpening = (context, opening) => {
  const { mesh, level, cutHeight } = context;
  if (!opening.problem && opening.sillHeight < cutHeight) {
    BUILDERS_BY_TYPE[opening.type]?.(
      context,
      createFrame(mesh, opening, level.elevation, cutHeight - CUT_CLEARANCE),
      opening,
    );
  }
};
