import { useTranslation } from 'react-i18next';

import { MAX_LEVEL_COUNT } from '../../constants/limits.js';
import { getTargetLevelIndex } from '../../domain/planImport/placeLevel.js';
import { useDescribeError } from '../../hooks/useDescribeError.js';
import { useProject } from '../../hooks/useProject.js';
import { Banner, Button, LoadingState, MessageState } from '../Common/index.js';
import CropStep from './CropStep.js';
import DetailsStep from './DetailsStep.js';
import DetectionFailure from './DetectionFailure.js';
import DetectionProgress from './DetectionProgress.js';
import ReviewStep from './ReviewStep.js';
import RoomsStep from './RoomsStep.js';
import ScaleStep from './ScaleStep.js';
import SourceStep from './SourceStep.js';
import { usePlanImport } from './usePlanImport.js';

const COMPONENTS_BY_STATE = {
  detecting: DetectionProgress,
  failed: DetectionFailure,
};

const COMPONENTS_BY_STEP = {
  source: SourceStep,
  crop: CropStep,
  scale: ScaleStep,
  review: ReviewStep,
  rooms: RoomsStep,
  details: DetailsStep,
};

const CurrentStep = () => {
  const { t } = useTranslation();
  const project = useProject();
  const describeError = useDescribeError();
  const { status, job, saveError, loadJob, retrySave } = usePlanImport();

  if (status === 'failed') {
    return (
      <MessageState
        isError
        title={t('common:crash.title')}
        message={t('projects:loadFailed.message')}
      >
        <Button label={t('common:actions.retry')} onPress={loadJob} />
      </MessageState>
    );
  }
  if (status !== 'ready') {
    return <LoadingState />;
  }
  if (getTargetLevelIndex(project) >= MAX_LEVEL_COUNT) {
    return (
      <MessageState
        icon="layers-outline"
        title={t('plan:refusals.tooManyLevels', {
          limit: MAX_LEVEL_COUNT,
        })}
      />
    );
  }
  const Step =
    COMPONENTS_BY_STATE[job?.state] ??
    COMPONENTS_BY_STEP[job?.step ?? 'source'];
  return (
    <>
      {saveError && (
        <Banner
          tone="danger"
          message={t('common:saveFailed', { cause: describeError(saveError) })}
          actionLabel={t('common:actions.retry')}
          onAction={retrySave}
        />
      )}
      <Step />
    </>
  );
};

export default CurrentStep;
