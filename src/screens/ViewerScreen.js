import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  MessageState,
  Screen,
  ScreenHeader,
} from '../components/Common/index.js';
import { getProjectRouteName } from '../components/Projects/getProjectRouteName.js';
import HouseViewer from '../components/Viewer/HouseViewer.js';
import { hasVisibleBuilding } from '../domain/scene/createSceneBuilder.js';
import { useProject } from '../hooks/useProject.js';

const ViewerScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const project = useProject();
  const [hasRendererFailed, setHasRendererFailed] = useState(false);
  const isEmpty = !hasVisibleBuilding(project);

  if (!isEmpty && !hasRendererFailed) {
    // The user may have gone back already while the snapshot was being saved.
    const returnToCaller = () => navigation.isFocused() && navigation.goBack();
    return (
      <HouseViewer
        onSnapshotSaved={
          route.params.returnAfterSnapshot ? returnToCaller : undefined
        }
        onRendererError={() => setHasRendererFailed(true)}
      />
    );
  }

  const cause = isEmpty ? 'empty' : 'unsupported';
  const isQuick = project.kind === 'quick';
  return (
    <Screen
      header={
        <ScreenHeader
          isPlain
          title={t('viewer:title')}
          subtitle={project.name}
        />
      }
    >
      <MessageState
        icon="cube-outline"
        isError={!isEmpty}
        title={t(`viewer:${cause}.title`)}
        message={t(`viewer:${cause}.message`)}
      >
        <Button
          label={t(isQuick ? 'viewer:openQuickEstimate' : 'viewer:openPlan')}
          onPress={() =>
            navigation.popTo(getProjectRouteName(project), {
              projectId: project.id,
            })
          }
        />
        {!isEmpty && (
          <Button
            variant="text"
            label={t('common:actions.retry')}
            onPress={() => setHasRendererFailed(false)}
          />
        )}
      </MessageState>
    </Screen>
  );
};

export default ViewerScreen;
