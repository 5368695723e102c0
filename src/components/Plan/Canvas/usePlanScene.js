import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { canvasSizes } from '../../../constants/drawingTheme.js';
import { getBuilding } from '../../../domain/building/index.js';
import { drawDimensionChains } from '../../../domain/drawing/drawDimensionChains.js';
import { drawSolidWalls } from '../../../domain/drawing/drawStructure.js';
import { drawLevel } from '../../../domain/drawing/index.js';
import { getLevelFurniture } from '../../../domain/furniture/index.js';
import { removeCoveredLabels } from '../../../domain/plan/overlay/drawMeasures.js';
import { drawOverlay } from '../../../domain/plan/overlay/drawOverlay.js';
import { TOOLS } from '../../../domain/plan/tools/index.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useValueAfterPaint } from '../../../hooks/useValueAfterPaint.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { useEditorContext, useEditorState } from '../usePlanEditor.js';

const NO_SHAPES = [];

// Their own measures come and go with every hover, and the chains would flicker in turn.
const TOOLS_WITHOUT_CHAINS = ['door', 'window'];

export const useCanvasTextSize = () =>
  useIsWide() ? canvasSizes.wideText : canvasSizes.text;

/** Returns what the canvas paints in `viewport`, with the editor's preview in place of the project. */
export const usePlanScene = viewport => {
  const scale = viewport.scale ?? 1;
  // The editor opens on the walls, and the text follows.
  const hasText = useValueAfterPaint(viewport.scale !== null, false);
  const { t } = useTranslation();
  const context = useEditorContext();
  const formatter = useFormatter(context.project);
  const preview = useEditorState(state => state.preview);
  const toolName = useEditorState(state => state.toolName);
  const toolState = useEditorState(state => state.toolState);
  const isFurnitureShown = useEditorState(state => state.isFurnitureShown);
  const textPixels = useCanvasTextSize();
  // Without text, the first drawing also serves once the view is fitted.
  const textSize = hasText ? textPixels / scale : 0;

  const project = preview?.project ?? context.project;
  const level =
    getBuilding(project).levelsById.get(context.level.id) ?? context.level;
  const furnishedProject = isFurnitureShown ? project : null;
  const { levelBelow } = context;

  const drawing = useMemo(
    () =>
      drawLevel(level, {
        t,
        formatter,
        textSize,
        hasDimensions: false,
        hasRoomLabels: hasText,
        furniture: furnishedProject
          ? getLevelFurniture(furnishedProject, level)
          : [],
      }),
    [level, t, formatter, textSize, hasText, furnishedProject],
  );

  const overlay = useMemo(
    () =>
      drawOverlay(
        {
          project,
          level,
          selection: context.selection,
          isRefused: Boolean(preview?.refusal),
          overlay:
            preview?.overlay ??
            TOOLS[toolName].getOverlay?.(toolState, context) ??
            {},
        },
        {
          formatter,
          metresPerPixel: 1 / scale,
          fingerPoint: preview?.pointer?.isTouch ? preview.pointer.point : null,
        },
      ),
    [project, level, context, preview, toolName, toolState, formatter, scale],
  );

  const planShapes = useMemo(
    () => removeCoveredLabels(drawing.shapes, overlay.tags),
    [drawing, overlay],
  );
  const needsChains =
    hasText &&
    overlay.tags.length === 0 &&
    !TOOLS_WITHOUT_CHAINS.includes(toolName);
  // The chains go at once, but come back one paint late.
  const hasChains = useValueAfterPaint(needsChains) && needsChains;
  const dimensions = useMemo(
    () =>
      hasChains
        ? drawDimensionChains(level, { formatter, textSize })
        : NO_SHAPES,
    [hasChains, level, formatter, textSize],
  );
  const wallsBelow = useMemo(
    () => (levelBelow ? drawSolidWalls(levelBelow) : NO_SHAPES),
    [levelBelow],
  );

  return {
    level,
    drawing: { ...drawing, shapes: planShapes },
    dimensions,
    wallsBelow,
    overlayShapes: overlay.shapes,
    tags: overlay.tags,
  };
};
