import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme.js';
import { completeDetection } from '../../domain/planImport/draft.js';
import { failJob } from '../../domain/planImport/job.js';
import { useServices } from '../../hooks/useAppContext.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useProject } from '../../hooks/useProject.js';
import { detectJobPlan } from '../../services/planImport/detectJobPlan.js';
import { AppText, Button, ProgressBar } from '../Common/index.js';
import CropPreview from './CropPreview.js';
import StepLayout from './StepLayout.js';
import { usePlanImport } from './usePlanImport.js';

/** Detects while the caller is mounted, so a job that was stored as detecting starts again when it is reopened. */
const useDetectionPercent = () => {
  const services = useServices();
  const project = useProject();
  const { job, updateJob } = usePlanImport();
  const [percent, setPercent] = useState(0);

  const runDetection = useEffectEvent(async signal => {
    try {
      const plan = await detectJobPlan(services, job, {
        signal,
        onProgress: fraction => setPercent(Math.floor(fraction * 100)),
      });
      return plan && completeDetection(job, project, plan);
    } catch (error) {
      return failJob(job, error.messageKey ?? 'common:refusals.unexpected');
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    runDetection(controller.signal).then(nextJob => {
      if (!controller.signal.aborted) {
        updateJob(() => nextJob);
      }
    });
    return () => controller.abort();
  }, [updateJob]);

  return percent;
};

const ProgressReport = () => {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const percent = useDetectionPercent();
  return (
    <>
      <View style={styles.status}>
        <AppText variant="label" style={styles.message}>
          {t('planImport:detection.progress')}
        </AppText>
        <AppText variant="strong" color="brand">
          {formatPercent(percent)}
        </AppText>
      </View>
      <ProgressBar
        label={t('planImport:detection.title')}
        fraction={percent / 100}
      />
    </>
  );
};

const DetectionProgress = () => {
  const { t } = useTranslation();
  const { job, goToStep } = usePlanImport();
  return (
    <StepLayout
      canvas={<CropPreview job={job} />}
      footer={
        <Button
          variant="neutral"
          label={t('common:actions.cancel')}
          onPress={() => goToStep('scale')}
        />
      }
    >
      <ProgressReport />
    </StepLayout>
  );
};

const styles = StyleSheet.create({
  status: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});

export default DetectionProgress;
