import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation, useRoute } from '@react-navigation/native';

import { spacing } from '../../constants/theme.js';
import { Screen } from '../Common/index.js';
import UnfinishedImportBanner from '../Import/UnfinishedImportBanner.js';
import EditorHeader from './EditorHeader.js';
import LevelOverview from './LevelOverview.js';
import LevelBar from './Levels/LevelBar.js';
import PlanWorkspace from './PlanWorkspace.js';
import { useEditorActions } from './usePlanEditor.js';

/** The whole editor of the open project, inside its `PlanEditorProvider`. */
const PlanEditor = () => {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { savePendingEdit, showElement } = useEditorActions();

  // An import returns with the level that it made.
  useEffect(() => {
    if (params.levelId) {
      showElement({ levelId: params.levelId, selection: null });
    }
  }, [params, showElement]);

  useEffect(
    () => navigation.addListener('beforeRemove', savePendingEdit),
    [navigation, savePendingEdit],
  );

  const navigateTo = routeName => {
    savePendingEdit();
    navigation.navigate(routeName, { projectId: params.projectId });
  };

  return (
    <Screen header={<EditorHeader onNavigate={navigateTo} />}>
      <UnfinishedImportBanner style={styles.banner} />
      <PlanWorkspace
        hasFurniture
        topBar={<LevelBar onImport={() => navigateTo('PlanImport')} />}
        overview={<LevelOverview />}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  banner: { margin: spacing.sm },
});

export default PlanEditor;
