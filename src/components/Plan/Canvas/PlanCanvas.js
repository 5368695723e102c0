import { useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  drawingStyles,
  editorStyles,
  tracingStyles,
} from '../../../constants/drawingTheme.js';
import { palette, sizes } from '../../../constants/theme.js';
import { drawGrid } from '../../../domain/plan/overlay/drawGrid.js';
import { findMeasureAt } from '../../../domain/plan/overlay/findMeasureAt.js';
import { getLevelName } from '../../../domain/project/names.js';
import { flushAfterPaintTasks } from '../../../utils/afterPaint.js';
import LengthSheet from '../LengthSheet.js';
import {
  useEditorActions,
  useEditorContext,
  useEditorState,
} from '../usePlanEditor.js';
import KeyboardCursor from './KeyboardCursor';
import PanZoomView from './PanZoomView.js';
import ShapeLayer from './ShapeLayer.js';
import UnderlayImage from './UnderlayImage.js';
import { usePlanScene } from './usePlanScene.js';

// The image is strong enough to trace while drawing, and otherwise leaves the labels legible.
const UNDERLAY_OPACITIES = { selecting: 0.2, drawing: 0.6 };

const GridLayer = ({ viewport, unitSystem }) => {
  const { paintedBounds, scale } = viewport;
  const shapes = useMemo(
    () => drawGrid(paintedBounds, scale, unitSystem),
    [paintedBounds, scale, unitSystem],
  );
  return (
    <ShapeLayer
      shapes={shapes}
      bounds={paintedBounds}
      paints={editorStyles}
      viewport={viewport}
    />
  );
};

/** The open level on its grid. It hands strokes to the tool, except a tap on a length, which asks for a new one. */
const PlanCanvas = ({
  viewport,
  underlayOpacity,
  tracingPaints = tracingStyles,
}) => {
  const { t } = useTranslation();
  const actions = useEditorActions();
  const { project } = useEditorContext();
  const isSelecting = useEditorState(state => state.toolName === 'select');
  const scene = usePlanScene(viewport);
  const [editedMeasure, setEditedMeasure] = useState(null);
  const isTapRef = useRef(false);
  const { level } = scene;
  const { underlay } = level.source;

  const handlePress = pointer => {
    flushAfterPaintTasks();
    isTapRef.current = true;
    actions.pressPointer(pointer);
  };

  const handleDrag = pointer => {
    isTapRef.current = false;
    return actions.dragPointer(pointer);
  };

  const handleRelease = pointer => {
    Keyboard.dismiss();
    // A drawing tool needs the taps beside a tag for itself.
    const reach = isSelecting
      ? (sizes.touchTarget / 2) * pointer.metresPerPixel
      : 0;
    const measure =
      isTapRef.current && findMeasureAt(scene, pointer.point, reach);
    if (measure) {
      actions.savePendingEdit();
      setEditedMeasure(measure);
    } else {
      actions.releasePointer(pointer);
    }
  };

  return (
    <>
      <PanZoomView
        viewport={viewport}
        testID="plan-canvas"
        label={t('plan:canvas', { level: getLevelName(level, level.index, t) })}
        onPress={handlePress}
        onDrag={handleDrag}
        onRelease={handleRelease}
        onCancel={actions.cancelPointer}
        onHover={actions.hoverPointer}
        style={styles.paper}
      >
        <GridLayer viewport={viewport} unitSystem={project.unitSystem} />
        {underlay?.isVisible && (
          <UnderlayImage
            underlay={underlay}
            scale={viewport.scale}
            opacity={
              underlayOpacity ??
              UNDERLAY_OPACITIES[isSelecting ? 'selecting' : 'drawing']
            }
          />
        )}
        <ShapeLayer
          {...scene.drawing}
          paints={underlay?.isVisible ? tracingPaints : drawingStyles}
          viewport={viewport}
        />
        <ShapeLayer
          shapes={scene.wallsBelow}
          paints={editorStyles}
          viewport={viewport}
        />
        <ShapeLayer shapes={scene.dimensions} viewport={viewport} />
        <ShapeLayer
          shapes={scene.overlayShapes}
          paints={editorStyles}
          viewport={viewport}
        />
      </PanZoomView>
      {viewport.scale !== null && (
        <KeyboardCursor controls={viewport.controls} />
      )}
      {editedMeasure && (
        <LengthSheet
          title={t('plan:dimension.title')}
          label={t('plan:dimension.label')}
          length={editedMeasure.length}
          editLevel={editedMeasure.resize}
          onClose={() => setEditedMeasure(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  paper: { backgroundColor: palette.surface },
});

export default PlanCanvas;
