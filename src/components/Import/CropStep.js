import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  IMAGE_SCALE_RANGE,
  overlayStyles,
} from '../../constants/importTheme.js';
import { palette, sizes, spacing } from '../../constants/theme.js';
import { subtract } from '../../domain/geometry/point.js';
import {
  createCropBetween,
  createFullCrop,
  dragCropHandle,
  findCropHandle,
  getCropBounds,
  isSameCrop,
} from '../../domain/planImport/crop.js';
import {
  drawCropFrame,
  drawCropShade,
} from '../../domain/planImport/drawOverlays.js';
import { getJobImageSize, turnJobImage } from '../../domain/planImport/job.js';
import { getTargetLevelIndex } from '../../domain/planImport/placeLevel.js';
import { useProject } from '../../hooks/useProject.js';
import { AppText, Button, ButtonRow, IconButton } from '../Common/index.js';
import ShapeLayer from '../Plan/Canvas/ShapeLayer.js';
import { useViewport } from '../Plan/Canvas/useViewport.js';
import ImportCanvas from './ImportCanvas.js';
import JobImage from './JobImage.js';
import KeyboardHandles from './KeyboardHandles';
import StepLayout from './StepLayout.js';
import { usePlanImport } from './usePlanImport.js';

const CORNER_HANDLES = [
  [-1, -1],
  [1, 1],
];

const CropCanvas = ({ job, onChange }) => {
  const { t } = useTranslation();
  const viewport = useViewport(IMAGE_SCALE_RANGE);
  const [draggedCrop, setDraggedCrop] = useState(null);
  const strokeRef = useRef(null);
  const size = getJobImageSize(job);
  const fullCrop = createFullCrop(size);
  const crop = draggedCrop ?? job.crop;

  const getCropAt = point => {
    const { origin, handle } = strokeRef.current;
    // The whole image cannot move, so a drag inside it draws a new crop.
    return isSameCrop(job.crop, fullCrop) && handle.every(side => side === 0)
      ? createCropBetween(origin, point, size)
      : dragCropHandle(job.crop, handle, subtract(point, origin), size);
  };

  const handlePress = ({ point, metresPerPixel: pixel }) => {
    const handle = findCropHandle(
      job.crop,
      point,
      (sizes.touchTarget / 2) * pixel,
    );
    strokeRef.current = handle && { origin: point, handle, isDrag: false };
    return handle === null;
  };

  const handleDrag = ({ point }) => {
    if (strokeRef.current) {
      strokeRef.current.isDrag = true;
      setDraggedCrop(getCropAt(point));
    }
  };

  const endStroke = () => {
    strokeRef.current = null;
    setDraggedCrop(null);
  };

  const handleRelease = ({ point }) => {
    if (strokeRef.current?.isDrag) {
      onChange(getCropAt(point));
    }
    endStroke();
  };

  const { minX, minY, maxX, maxY } = getCropBounds(crop);
  const corners = [
    [minX, minY],
    [maxX, maxY],
  ];
  const moveCorner = (index, point) =>
    onChange(
      dragCropHandle(
        crop,
        CORNER_HANDLES[index],
        subtract(point, corners[index]),
        size,
      ),
    );

  return (
    <>
      <ImportCanvas
        viewport={viewport}
        bounds={getCropBounds(fullCrop)}
        fitKey={job.quarterTurns}
        label={t('planImport:crop.image')}
        style={styles.canvas}
        onPress={handlePress}
        onDrag={handleDrag}
        onRelease={handleRelease}
        onCancel={endStroke}
      >
        <JobImage
          image={job.image}
          quarterTurns={job.quarterTurns}
          scale={viewport.scale}
        />
        {viewport.scale && (
          <ShapeLayer
            shapes={[
              drawCropShade('cropShade', crop, size),
              ...drawCropFrame(crop, 1 / viewport.scale),
            ]}
            paints={overlayStyles}
            viewport={viewport}
          />
        )}
      </ImportCanvas>
      <KeyboardHandles
        points={corners}
        labels={[
          t('planImport:crop.topLeft'),
          t('planImport:crop.bottomRight'),
        ]}
        viewport={viewport}
        onMove={moveCorner}
      />
    </>
  );
};

const CropStep = () => {
  const { t } = useTranslation();
  const isUpperLevel = getTargetLevelIndex(useProject()) > 0;
  const { job, changeJob, goToStep, updateJob } = usePlanImport();
  const fullCrop = createFullCrop(getJobImageSize(job));

  return (
    <StepLayout
      canvas={<CropCanvas job={job} onChange={crop => changeJob({ crop })} />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="refresh"
            label={t('planImport:crop.turn')}
            onPress={() => updateJob(turnJobImage)}
          />
          <Button
            label={t('common:actions.continue')}
            onPress={() => goToStep('scale')}
          />
        </ButtonRow>
      }
    >
      <View style={styles.hintRow}>
        <AppText variant="label" style={styles.hint}>
          {t(
            isUpperLevel ? 'planImport:crop.upperHint' : 'planImport:crop.hint',
          )}
        </AppText>
        <IconButton
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('planImport:crop.reset')}
          disabled={isSameCrop(job.crop, fullCrop)}
          onPress={() => changeJob({ crop: fullCrop })}
        />
      </View>
    </StepLayout>
  );
};

const styles = StyleSheet.create({
  canvas: { backgroundColor: palette.text },
  hintRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  hint: { flex: 1 },
});

export default CropStep;
