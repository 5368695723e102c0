import { useCallback, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import SyncNotice from '../components/Account/SyncNotice.js';
import Logo from '../components/App/Logo.js';
import Button from '../components/Common/Button.js';
import FloatingButton from '../components/Common/FloatingButton.js';
import MessageState from '../components/Common/MessageState.js';
import Screen from '../components/Common/Screen.js';
import ScreenHeader from '../components/Common/ScreenHeader.js';
import { getProjectRouteName } from '../components/Projects/getProjectRouteName.js';
import {
  NewProjectSheet,
  ProjectMenu,
} from '../components/Projects/lazySheets.js';
import ProjectList from '../components/Projects/ProjectList.js';
import { sizes } from '../constants/theme.js';
import {
  useOpenProjectStore,
  useProjectsStore,
} from '../hooks/useAppContext.js';

/** The rows, held still while another screen is on top so that its saves do not re-render the list. */
const useRowsWhileFocused = () => {
  const isFocused = useIsFocused();
  const currentRows = useProjectsStore(state =>
    isFocused ? state.rows : null,
  );
  const [shownRows, setShownRows] = useState(currentRows);
  if (currentRows && currentRows !== shownRows) {
    setShownRows(currentRows);
  }
  return shownRows;
};

const ProjectsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const rows = useRowsWhileFocused();
  const hasFailed = useProjectsStore(state => state.status === 'failed');
  const loadRows = useProjectsStore(state => state.loadRows);
  const openProject = useOpenProjectStore(state => state.openProject);
  const [isCreating, setIsCreating] = useState(false);
  const [menuRow, setMenuRow] = useState(null);

  const showProject = useCallback(
    async (routeName, projectId) => {
      // Reading the project takes less time than showing a loading screen would.
      await openProject(projectId);
      setIsCreating(false);
      setMenuRow(null);
      if (navigation.isFocused()) {
        navigation.navigate(routeName, { projectId });
      }
    },
    [navigation, openProject],
  );

  const openRow = useCallback(
    row => showProject(getProjectRouteName(row.summary), row.id),
    [showProject],
  );

  const header = (
    <ScreenHeader
      title={t('common:appName')}
      subtitle={
        rows?.length > 0
          ? t('projects:count', { count: rows.length })
          : t('projects:tagline')
      }
      leading={<Logo size={sizes.touchTarget} color="textInverse" />}
      maxWidth={sizes.wideContentWidth}
      actions={[
        {
          icon: 'person-outline',
          label: t('projects:account'),
          onPress: () => navigation.navigate('Account'),
        },
        {
          icon: 'settings-outline',
          label: t('settings:title'),
          onPress: () => navigation.navigate('Settings'),
        },
      ]}
    />
  );

  if (hasFailed) {
    return (
      <Screen header={header}>
        <MessageState
          isError
          title={t('projects:loadFailed.title')}
          message={t('projects:loadFailed.message')}
        >
          <Button label={t('common:actions.retry')} onPress={loadRows} />
        </MessageState>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <SyncNotice />
      {rows?.length > 0 && (
        <ProjectList rows={rows} onOpen={openRow} onShowMenu={setMenuRow} />
      )}
      {rows?.length === 0 && (
        <MessageState
          icon="home-outline"
          title={t('projects:empty.title')}
          message={t('projects:empty.message')}
        >
          <Button
            label={t('projects:empty.action')}
            onPress={() => setIsCreating(true)}
          />
        </MessageState>
      )}
      <FloatingButton
        label={t('projects:newProject')}
        onPress={() => setIsCreating(true)}
      />
      {isCreating && (
        <NewProjectSheet
          onCreated={showProject}
          onClose={() => setIsCreating(false)}
        />
      )}
      {menuRow && (
        <ProjectMenu
          row={menuRow}
          onExport={() => showProject('Export', menuRow.id)}
          onClose={() => setMenuRow(null)}
        />
      )}
    </Screen>
  );
};

export default ProjectsScreen;
