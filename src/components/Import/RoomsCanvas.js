import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { PLAN_SCALE_RANGE } from '../../constants/drawingTheme.js';
import { overlayStyles } from '../../constants/importTheme.js';
import { findRoomAt } from '../../domain/building/index.js';
import { drawNamedRooms } from '../../domain/planImport/drawOverlays.js';
import { getRoomName } from '../../domain/project/names.js';
import ShapeLayer from '../Plan/Canvas/ShapeLayer.js';
import UnderlayImage from '../Plan/Canvas/UnderlayImage.js';
import { useViewport } from '../Plan/Canvas/useViewport.js';
import ImportCanvas, { CANVAS_INSETS } from './ImportCanvas.js';

// In points per metre.
const READABLE_SCALE = 28;

/** The rooms of a building `level` over the image, whose own labels stay readable. */
const RoomsCanvas = ({ level, selectedRoom, onSelect }) => {
  const { t } = useTranslation();
  const viewport = useViewport(PLAN_SCALE_RANGE);
  const { controls, scale, size } = viewport;

  const revealSelection = useEffectEvent(canZoomIn => {
    if (scale && canZoomIn && scale < READABLE_SCALE) {
      controls.fit(selectedRoom.bounds, CANVAS_INSETS, READABLE_SCALE);
    } else if (scale) {
      controls.reveal(selectedRoom.bounds, CANVAS_INSETS);
    }
  });
  useEffect(() => revealSelection(true), [selectedRoom.id]);
  useEffect(() => revealSelection(false), [size]);

  const selectRoomAt = ({ point }) => {
    const room = findRoomAt(level, point);
    if (room && !room.isCourtyard) {
      onSelect(room);
    }
  };

  return (
    <ImportCanvas
      viewport={viewport}
      bounds={level.bounds}
      label={t('planImport:rooms.image')}
      onDrag={() => true}
      onRelease={selectRoomAt}
    >
      <UnderlayImage
        underlay={level.source.underlay}
        scale={scale}
        opacity={1}
      />
      {scale && (
        <ShapeLayer
          shapes={drawNamedRooms(
            level.rooms,
            selectedRoom,
            room => getRoomName(room, t),
            1 / scale,
          )}
          paints={overlayStyles}
          viewport={viewport}
        />
      )}
    </ImportCanvas>
  );
};

export default RoomsCanvas;
