import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme.js';
import { checkPlan, getCheckView } from '../../domain/plan/checks/index.js';
import { Chip } from '../Common/index.js';
import { useEditorActions, useEditorContext } from '../Plan/usePlanEditor.js';

/** Counts the draft's walls that do not close. Each press shows the next one. */
const UnclosedWallsButton = () => {
  const { t } = useTranslation();
  const { project, level, selection } = useEditorContext();
  const { showElement } = useEditorActions();
  const checks = checkPlan(project).filter(
    ({ code, levelId }) => code === 'wallNotClosed' && levelId === level.id,
  );

  const showNextWall = () => {
    const index = checks.findIndex(check => check.elementId === selection?.id);
    showElement(getCheckView(checks[(index + 1) % checks.length]));
  };

  return (
    checks.length > 0 && (
      <View style={styles.corner}>
        <Chip
          icon="warning-outline"
          label={t('planImport:review.unclosedWalls', { count: checks.length })}
          onPress={showNextWall}
        />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  corner: { alignSelf: 'flex-start', marginHorizontal: spacing.sm },
});

export default UnclosedWallsButton;
