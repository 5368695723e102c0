import { useCallback, useState } from 'react';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useAppContext.js';
import { useProject } from '../../hooks/useProject.js';
import { useToast } from '../../hooks/useToast.js';
import { loadJob } from '../../services/planImport/jobRepository.js';
import { Banner } from '../Common/index.js';

/** Leads back into the open project's unfinished import, if it has one. */
const UnfinishedImportBanner = ({ style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { showError } = useToast();
  const projectId = useProject().id;
  const [hasJob, setHasJob] = useState(false);

  useFocusEffect(
    useCallback(() => {
      loadJob(services, projectId).then(
        job => setHasJob(job !== null),
        showError,
      );
    }, [services, projectId, showError]),
  );

  return hasJob ? (
    <Banner
      tone="info"
      icon="image-outline"
      message={t('planImport:unfinished.message')}
      actionLabel={t('planImport:unfinished.action')}
      onAction={() => navigation.navigate('PlanImport', { projectId })}
      style={style}
    />
  ) : null;
};

export default UnfinishedImportBanner;
