import { useTranslation } from 'react-i18next';

import { NO_WALLS_KEY } from '../../domain/planImport/draft.js';
import { startDetection } from '../../domain/planImport/job.js';
import { placeLevel } from '../../domain/planImport/placeLevel.js';
import { Banner, Button, ButtonRow } from '../Common/index.js';
import CropPreview from './CropPreview.js';
import StepLayout from './StepLayout.js';
import { useFinishImport } from './useFinishImport.js';
import { usePlanImport } from './usePlanImport.js';

const DetectionFailure = () => {
  const { t } = useTranslation();
  const { job, goToStep, updateJob } = usePlanImport();
  const finishImport = useFinishImport();
  const hasNoWalls = job.error === NO_WALLS_KEY;

  return (
    <StepLayout
      canvas={<CropPreview job={job} />}
      footer={
        <ButtonRow>
          {hasNoWalls ? (
            <Button
              variant="secondary"
              icon="pencil-outline"
              label={t('planImport:detection.drawManually')}
              onPress={() =>
                finishImport(project => placeLevel(project, job.draft.level))
              }
            />
          ) : (
            <Button
              variant="secondary"
              label={t('common:actions.retry')}
              onPress={() => updateJob(startDetection)}
            />
          )}
          <Button
            icon="camera-outline"
            label={t('planImport:detection.otherImage')}
            onPress={() => goToStep('source')}
          />
        </ButtonRow>
      }
    >
      <Banner tone="danger" message={t(job.error)} />
      {hasNoWalls && (
        <Banner
          tone="neutral"
          message={t('planImport:detection.failedHint')}
          actionLabel={t('planImport:detection.checkScale')}
          onAction={() => goToStep('scale')}
        />
      )}
    </StepLayout>
  );
};

export default DetectionFailure;
