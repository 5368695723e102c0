import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ROOF_OVERHANG_RANGE,
  ROOF_PITCH_RANGE,
} from '../../constants/limits.js';
import { getRoof } from '../../domain/building/index.js';
import { setRoof } from '../../domain/building/roof/setRoof.js';
import {
  getEstimateSettings,
  ROOF_COVERINGS,
  updateEstimateSettings,
} from '../../domain/estimate/index.js';
import { RIDGE_DIRECTIONS, ROOF_TYPES } from '../../domain/project/enums.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useEstimatedProject, useProject } from '../../hooks/useProject.js';
import { useRunHouseEdit } from '../../hooks/useSubmitEdit.js';
import { METRES_PER_INCH } from '../../utils/units.js';
import { AppText, ChipGroup, Segments } from '../Common/index.js';
import Slider from './Slider.js';

const OVERHANG_STEPS = { metric: 0.05, imperial: 2 * METRES_PER_INCH };

/** Returns the pitch of a wing that had to be flatter than the rest of the roof, or null. */
const findLoweredPitch = ({ type, pitchDeg, faces }) => {
  const lowestPitch = Math.min(...faces.map(face => face.pitchDeg));
  return type !== 'flat' && Math.round(lowestPitch) < Math.round(pitchDeg)
    ? lowestPitch
    : null;
};

const RoofOptions = ({ viewer }) => {
  const { t } = useTranslation();
  const project = useProject();
  const runEdit = useRunHouseEdit();
  const { formatLength, formatNumber, unitSystem } = useFormatter();
  const { roof } = project;
  const { roofCovering } = getEstimateSettings(project);
  const estimatedProject = useEstimatedProject();
  const loweredPitch = useMemo(
    () => findLoweredPitch(getRoof(estimatedProject)),
    [estimatedProject],
  );

  const formatPitch = degrees => `${formatNumber(degrees, 0)}°`;
  const getFieldProps = key => ({
    label: t(`viewer:roof.${key}`),
    value: roof[key],
    onChange: value => runEdit(current => setRoof(current, { [key]: value })),
  });
  const getSliderProps = key => ({
    ...getFieldProps(key),
    onPreview: value =>
      viewer.setRoofPreview(value === null ? null : { [key]: value }),
  });

  return (
    <>
      <Segments
        isLabelHidden
        options={ROOF_TYPES.map(value => ({
          value,
          label: t(`common:roofTypes.${value}`),
        }))}
        {...getFieldProps('type')}
      />
      {roof.type === 'gable' && (
        <Segments
          isLabelHidden
          options={RIDGE_DIRECTIONS.map(value => ({
            value,
            label: t(`viewer:roof.ridgeDirections.${value}`),
          }))}
          {...getFieldProps('ridgeDirection')}
        />
      )}
      {roof.type !== 'flat' && (
        <Slider
          range={ROOF_PITCH_RANGE}
          step={1}
          formatValue={formatPitch}
          {...getSliderProps('pitchDeg')}
        />
      )}
      <Slider
        range={ROOF_OVERHANG_RANGE}
        step={OVERHANG_STEPS[unitSystem]}
        formatValue={formatLength}
        {...getSliderProps('overhang')}
      />
      {roof.type !== 'flat' && (
        <ChipGroup
          label={t('viewer:roof.covering')}
          options={ROOF_COVERINGS.map(value => ({
            value,
            label: t(`estimate:method.roofCoverings.${value}`),
          }))}
          value={roofCovering}
          onChange={value =>
            value !== roofCovering &&
            runEdit(current =>
              updateEstimateSettings(current, { roofCovering: value }),
            )
          }
        />
      )}
      {loweredPitch !== null && (
        <AppText variant="caption" color="textSecondary">
          {t('viewer:roof.loweredWing', { pitch: formatPitch(loweredPitch) })}
        </AppText>
      )}
    </>
  );
};

export default RoofOptions;
