/**
 * The editor's tools, in tool bar order. Each is a state machine with no screen.
 *
 * `track(state, stroke, context)` returns what would happen if the stroke ended
 * now. The editor previews that on each move and commits it on release, so a
 * cancelled stroke changes nothing. `submit(state, input, context)` does the
 * same for typed input, and `getOverlay(state, context)` is shown between strokes.
 *
 * - stroke: `{ origin, point, isDrag, isHover }`
 * - context: `{ project, level, levelBelow, furniture, selection, settings,
 *   draftWallIds, tolerances }`, with building levels
 * - result: any of `project` (edited, or a Refusal), the next `state`,
 *   `selection`, `draftWallIds`, `overlay`, `focusBounds` and `isPan`
 */
import { measureTool } from './measureTool.js';
import { doorTool, windowTool } from './openingTool.js';
import { roomTool } from './roomTool.js';
import { selectTool } from './selectTool.js';
import { stairTool } from './stairTool.js';
import { wallTool } from './wallTool.js';

export const TOOLS = {
  select: selectTool,
  wall: wallTool,
  room: roomTool,
  door: doorTool,
  window: windowTool,
  stair: stairTool,
  measure: measureTool,
};

export const TOOL_NAMES = Object.keys(TOOLS);
