import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IMAGE_SCALE_RANGE,
  overlayStyles,
} from '../../constants/importTheme.js';
import { clampToImage, getCropBounds } from '../../domain/planImport/crop.js';
import {
  drawCropShade,
  drawScalePoints,
} from '../../domain/planImport/drawOverlays.js';
import { getJobImageSize } from '../../domain/planImport/job.js';
import ShapeLayer from '../Plan/Canvas/ShapeLayer.js';
import { useViewport } from '../Plan/Canvas/useViewport.js';
import ImportCanvas from './ImportCanvas.js';
import JobImage from './JobImage.js';
import KeyboardHandles from './KeyboardHandles';
import Magnifier from './Magnifier.js';
import { useScalePointer } from './useScalePointer.js';

/** The arrow keys start a missing point on the crop's middle line. */
const getKeyboardPoints = ({ scalePoints, crop }) =>
  [1 / 4, 3 / 4].map(
    (fraction, index) =>
      scalePoints[index] ?? [
        crop.x + fraction * crop.width,
        crop.y + crop.height / 2,
      ],
  );

/** Shows the whole image, since a dimension line or a scale bar often lies outside the crop. */
const ScaleCanvas = ({ job, onChange }) => {
  const { t } = useTranslation();
  const viewport = useViewport(IMAGE_SCALE_RANGE);
  const size = getJobImageSize(job);
  const { points, focusPoint, handlers } = useScalePointer(
    job.scalePoints,
    size,
    onChange,
  );
  const [focusedIndex, setFocusedIndex] = useState(null);
  const keyboardPoints = getKeyboardPoints(job);

  const movePoint = (movedIndex, movedPoint) =>
    onChange(
      keyboardPoints.map((point, index) =>
        index === movedIndex ? clampToImage(movedPoint, size) : point,
      ),
    );

  return (
    <>
      <ImportCanvas
        viewport={viewport}
        bounds={getCropBounds(job.crop)}
        label={t('planImport:scale.image')}
        {...handlers}
      >
        <JobImage
          image={job.image}
          quarterTurns={job.quarterTurns}
          scale={viewport.scale}
        />
        {viewport.scale && (
          <ShapeLayer
            shapes={[
              drawCropShade('cropFade', job.crop, size),
              ...drawScalePoints(points, 1 / viewport.scale),
            ]}
            paints={overlayStyles}
            viewport={viewport}
          />
        )}
      </ImportCanvas>
      <KeyboardHandles
        points={keyboardPoints}
        labels={[
          t('planImport:scale.firstPoint'),
          t('planImport:scale.secondPoint'),
        ]}
        viewport={viewport}
        onMove={movePoint}
        onFocusChange={setFocusedIndex}
      />
      {viewport.scale && (
        <Magnifier
          job={job}
          point={focusPoint ?? points[focusedIndex]}
          viewport={viewport}
        />
      )}
    </>
  );
};

export default ScaleCanvas;
