import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { KNOWN_LENGTH_RANGE } from '../../constants/limits.js';
import { sizes, spacing, typography } from '../../constants/theme.js';
import { resumeReview } from '../../domain/planImport/draft.js';
import {
  changeScale,
  findScalePointsProblem,
  getMetresPerPixel,
  isDraftCurrent,
  startDetection,
} from '../../domain/planImport/job.js';
import { UNIT_SYSTEMS } from '../../domain/project/enums.js';
import { useDescribeError } from '../../hooks/useDescribeError.js';
import { useForm } from '../../hooks/useForm.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useProject } from '../../hooks/useProject.js';
import { AppText, Button, Segments, TextField } from '../Common/index.js';
import { createOptions } from '../Plan/sizeFields.js';
import ChoiceSheet from './ChoiceSheet.js';
import ScaleCanvas from './ScaleCanvas.js';
import StepLayout from './StepLayout.js';
import { usePlanImport } from './usePlanImport.js';

const HINT_NAMES = ['first', 'second', 'adjust'];
const MILLIMETRE_INPUT = /^\d{3,}$/;

const CorrectionsSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const project = useProject();
  const { updateJob } = usePlanImport();
  return (
    <ChoiceSheet
      title={t('planImport:scale.corrections.title')}
      choices={[
        {
          icon: 'resize-outline',
          title: t('planImport:scale.corrections.keep'),
          subtitle: t('planImport:scale.corrections.keepHint'),
          onPress: () => updateJob(job => resumeReview(job, project)),
        },
        {
          isDestructive: true,
          icon: 'refresh',
          title: t('planImport:scale.corrections.detect'),
          subtitle: t('planImport:scale.corrections.detectHint'),
          onPress: () => updateJob(startDetection),
        },
      ]}
      onClose={onClose}
    />
  );
};

const ScaleStep = () => {
  const { t } = useTranslation();
  const project = useProject();
  const describeError = useDescribeError();
  const { job, updateJob } = usePlanImport();
  // A plan is not always dimensioned in the project's units.
  const [unitSystem, setUnitSystem] = useState(project.unitSystem);
  const { formatLength } = useFormatter({ unitSystem });
  const [refusedPoints, setRefusedPoints] = useState(null);
  const [isAskingAboutCorrections, setIsAskingAboutCorrections] =
    useState(false);
  const { scalePoints, crop } = job;
  const pointsProblem = findScalePointsProblem(scalePoints);

  const form = useForm({
    formatSource: { unitSystem },
    fields: {
      knownLength: {
        type: 'length',
        value: job.knownLength,
        range: KNOWN_LENGTH_RANGE,
      },
    },
    onSubmit: () => {
      if (pointsProblem) {
        setRefusedPoints(scalePoints);
      } else if (isDraftCurrent(job) && job.draft.level.walls.length > 0) {
        updateJob(current => resumeReview(current, project));
      } else if (job.draft?.isEdited) {
        setIsAskingAboutCorrections(true);
      } else {
        updateJob(startDetection);
      }
    },
  });

  const { knownLength } = form.values;
  useEffect(() => {
    if (knownLength) {
      updateJob(current => changeScale(current, { knownLength }));
    }
  }, [knownLength, updateJob]);

  const fieldProps = form.getFieldProps('knownLength');
  const describeLength = () => {
    if (!knownLength) {
      return (
        MILLIMETRE_INPUT.test(fieldProps.value) &&
        t('planImport:scale.millimetres')
      );
    }
    const metresPerPixel =
      !pointsProblem && getMetresPerPixel({ knownLength, scalePoints });
    return (
      metresPerPixel &&
      t('planImport:scale.cropSize', {
        width: formatLength(crop.width * metresPerPixel),
        depth: formatLength(crop.height * metresPerPixel),
      })
    );
  };
  const isProblemShown =
    pointsProblem &&
    (scalePoints.length === 2 || refusedPoints === scalePoints);

  return (
    <StepLayout
      canvas={
        <ScaleCanvas
          job={job}
          onChange={points =>
            updateJob(current => changeScale(current, { scalePoints: points }))
          }
        />
      }
      footer={
        <Button
          label={t(
            job.draft?.isEdited
              ? 'common:actions.continue'
              : 'planImport:scale.detect',
          )}
          onPress={form.submit}
        />
      }
    >
      <AppText
        aria-live="polite"
        variant="label"
        color={isProblemShown ? 'danger' : 'text'}
        style={styles.hint}
      >
        {isProblemShown
          ? describeError(pointsProblem)
          : t(`planImport:scale.hints.${HINT_NAMES[scalePoints.length]}`)}
      </AppText>
      <View style={styles.fields}>
        <TextField
          label={t('planImport:scale.length')}
          style={styles.length}
          {...fieldProps}
          suffix={null}
        />
        <Segments
          label={t('common:fields.units')}
          options={createOptions(UNIT_SYSTEMS, 'planImport:scale.units', t)}
          value={unitSystem}
          onChange={setUnitSystem}
          style={styles.units}
        />
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.note}>
        {describeLength()}
      </AppText>
      {isAskingAboutCorrections && (
        <CorrectionsSheet onClose={() => setIsAskingAboutCorrections(false)} />
      )}
    </StepLayout>
  );
};

// The minimum heights keep the canvas from resizing under a finger when a text changes.
const styles = StyleSheet.create({
  hint: { minHeight: 2 * typography.label.lineHeight },
  note: { minHeight: typography.caption.lineHeight },
  fields: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  length: { flex: 1 },
  units: { minWidth: 2 * sizes.row },
});

export default ScaleStep;
