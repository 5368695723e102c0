import { useEffect, useState } from 'react';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOpenProjectStore } from '../../hooks/useAppContext.js';
import { ProjectContext } from '../../hooks/useProject.js';
import Button from '../Common/Button.js';
import LoadingState from '../Common/LoadingState.js';
import MessageState from '../Common/MessageState.js';
import Screen from '../Common/Screen.js';
import ScreenHeader from '../Common/ScreenHeader.js';

/**
 * Opens `projectId` and provides it to `children`. A screen under the top one
 * keeps the last project that it saw, so an edit re-renders only the visible screen.
 * Only with `showsPendingEdits` does it get a project whose estimate is still pending.
 */
const ProjectGate = ({ projectId, showsPendingEdits, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const openProject = useOpenProjectStore(state => state.openProject);
  const flushSaves = useOpenProjectStore(state => state.flushSaves);
  const isCurrent = state => isFocused && state.projectId === projectId;
  const status = useOpenProjectStore(state =>
    isCurrent(state) ? state.status : 'loading',
  );
  const currentProject = useOpenProjectStore(state =>
    isCurrent(state) ? state.project : null,
  );
  const isAwaitingEstimate = useOpenProjectStore(
    state => isCurrent(state) && state.isEstimatePending && !showsPendingEdits,
  );
  const [shownProject, setShownProject] = useState(null);

  if (isFocused && !isAwaitingEstimate && currentProject !== shownProject) {
    setShownProject(currentProject);
  }

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    openProject(projectId);
    // The projects list acts on the stored project, which must hold the last edit.
    return () => {
      flushSaves();
    };
  }, [isFocused, openProject, flushSaves, projectId]);

  if (shownProject) {
    return <ProjectContext value={shownProject}>{children}</ProjectContext>;
  }
  return (
    <Screen header={<ScreenHeader isPlain title={t('common:appName')} />}>
      {status === 'loading' || isAwaitingEstimate ? (
        <LoadingState />
      ) : (
        <MessageState
          isError
          title={t(`projects:open.${status}.title`)}
          message={t(`projects:open.${status}.message`)}
        >
          {status === 'failed' && (
            <Button
              label={t('common:actions.retry')}
              onPress={() => openProject(projectId)}
            />
          )}
          <Button
            variant="secondary"
            label={t('projects:open.showProjects')}
            onPress={() => navigation.popTo('Projects')}
          />
        </MessageState>
      )}
    </Screen>
  );
};

export default ProjectGate;
