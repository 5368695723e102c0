import { useCallback, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { importSizes } from '../../constants/importTheme.js';
import { palette, radii, spacing } from '../../constants/theme.js';
import { IMPORT_STEPS } from '../../domain/planImport/job.js';
import { getTargetLevelIndex } from '../../domain/planImport/placeLevel.js';
import { getLevelName } from '../../domain/project/names.js';
import { useProject } from '../../hooks/useProject.js';
import { ScreenHeader } from '../Common/index.js';
import LeaveSheet from './LeaveSheet.js';
import { usePlanImport } from './usePlanImport.js';

const StepDots = ({ stepIndex }) => {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('planImport:stepCount', {
        number: stepIndex + 1,
        total: IMPORT_STEPS.length,
      })}
      style={styles.dots}
    >
      {IMPORT_STEPS.map((step, index) => (
        <View
          key={step}
          style={[
            styles.dot,
            index <= stepIndex && styles.reachedDot,
            index === stepIndex && styles.currentDot,
          ]}
        />
      ))}
    </View>
  );
};

const useAndroidBackButton = onBack =>
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onBack]),
  );

const ImportHeader = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useProject();
  const { job, status, goToStep } = usePlanImport();
  const [isLeaving, setIsLeaving] = useState(false);
  const step = job?.step ?? 'source';
  const stepIndex = IMPORT_STEPS.indexOf(step);
  const levelIndex = getTargetLevelIndex(project);
  const isDetectionShown = step === 'review' && job.state !== 'review';

  const goBack = () =>
    stepIndex > 0 ? goToStep(IMPORT_STEPS[stepIndex - 1]) : navigation.goBack();
  useAndroidBackButton(goBack);

  const leaveAction = {
    icon: 'close',
    label: t('planImport:leave.action'),
    onPress: () => (job ? setIsLeaving(true) : navigation.goBack()),
  };

  return (
    <>
      <ScreenHeader
        isPlain
        title={t(
          isDetectionShown
            ? 'planImport:detection.title'
            : `planImport:steps.${step}`,
        )}
        subtitle={
          // While the import finishes, the project already holds the level.
          status !== 'finishing' &&
          getLevelName(project.levels[levelIndex] ?? {}, levelIndex, t)
        }
        onBack={goBack}
        trailing={<StepDots stepIndex={stepIndex} />}
        actions={[leaveAction]}
      />
      {isLeaving && <LeaveSheet onClose={() => setIsLeaving(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: spacing.xs },
  dot: {
    width: importSizes.stepDot,
    height: importSizes.stepDot,
    borderRadius: radii.round,
    backgroundColor: palette.border,
  },
  reachedDot: { backgroundColor: palette.brand },
  currentDot: { width: spacing.lg },
});

export default ImportHeader;
