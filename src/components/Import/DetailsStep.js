import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { findUnclosedEnds } from '../../domain/plan/checks/unclosedWalls.js';
import { FLOOR_HEIGHT_RANGE } from '../../domain/plan/ranges.js';
import { confirmImport } from '../../domain/planImport/confirmImport.js';
import { buildDraftLevel } from '../../domain/planImport/draft.js';
import { getTargetLevelIndex } from '../../domain/planImport/placeLevel.js';
import { useForm } from '../../hooks/useForm.js';
import { useProject } from '../../hooks/useProject.js';
import {
  AppText,
  Banner,
  Button,
  Card,
  PinnedBar,
  RowGroup,
  ScreenScroll,
  SwitchRow,
  TextField,
} from '../Common/index.js';
import RoofTypePicker from './RoofTypePicker.js';
import { useFinishImport } from './useFinishImport.js';
import { usePlanImport } from './usePlanImport.js';

const DetailsStep = () => {
  const { t } = useTranslation();
  const project = useProject();
  const { job, updateJob, goToStep } = usePlanImport();
  const finishImport = useFinishImport();
  const { floorHeight } =
    project.levels[getTargetLevelIndex(project)] ?? project.levels.at(-1);
  const hasUnclosedWalls =
    findUnclosedEnds(buildDraftLevel(project, job.draft.level)).length > 0;

  const details = {
    wallHeight: floorHeight,
    roofType: project.roof.type,
    keepsImage: true,
    ...job.details,
  };

  const form = useForm({
    fields: {
      wallHeight: {
        type: 'length',
        value: details.wallHeight,
        range: FLOOR_HEIGHT_RANGE,
      },
      roofType: { type: 'choice', value: details.roofType },
      keepsImage: { type: 'choice', value: details.keepsImage },
    },
    onSubmit: values =>
      finishImport(current => confirmImport(current, job.draft.level, values)),
  });

  const { wallHeight = details.wallHeight, roofType, keepsImage } = form.values;
  useEffect(() => {
    updateJob(current => ({
      ...current,
      details: { wallHeight, roofType, keepsImage },
    }));
  }, [wallHeight, roofType, keepsImage, updateJob]);

  return (
    <>
      <ScreenScroll>
        {hasUnclosedWalls && (
          <Banner
            message={t('estimate:missing.unclosedWalls')}
            actionLabel={t('planImport:details.closeWalls')}
            onAction={() => goToStep('review')}
          />
        )}
        <AppText color="textSecondary">{t('planImport:details.intro')}</AppText>
        <Card>
          <TextField
            label={t('planImport:details.wallHeight')}
            hint={t('planImport:details.wallHeightHint')}
            {...form.getFieldProps('wallHeight')}
            // The keyboard's Done key must not confirm before the roof is chosen.
            onSubmitEditing={undefined}
          />
          <RoofTypePicker {...form.getChoiceProps('roofType')} />
        </Card>
        <RowGroup>
          <SwitchRow
            title={t('planImport:details.keepImage')}
            subtitle={t('planImport:details.keepImageHint')}
            {...form.getChoiceProps('keepsImage')}
          />
        </RowGroup>
      </ScreenScroll>
      <PinnedBar>
        {Boolean(form.submitError) && (
          <Banner tone="danger" message={form.submitError} />
        )}
        <Button label={t('planImport:details.confirm')} onPress={form.submit} />
      </PinnedBar>
    </>
  );
};

export default DetailsStep;
