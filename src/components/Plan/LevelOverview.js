import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme.js';
import { getLevelName } from '../../domain/project/names.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { AppText, SectionTitle } from '../Common/index.js';
import CheckList from './CheckList.js';
import RoomList from './Levels/RoomList.js';
import { useEditorContext } from './usePlanEditor.js';

/** The side panel while nothing is selected: the plan checks and the level's rooms. */
const LevelOverview = () => {
  const { t } = useTranslation();
  const { formatArea, formatLength } = useFormatter();
  const { level } = useEditorContext();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View>
        <AppText role="heading" aria-level={2} variant="heading">
          {getLevelName(level, level.index, t)}
        </AppText>
        <AppText color="textSecondary">
          {t('plan:levels.summary', {
            area: formatArea(level.floorArea),
            height: formatLength(level.floorHeight),
          })}
        </AppText>
      </View>
      {level.walls.length === 0 ? (
        <AppText color="textSecondary">{t('plan:levels.emptyHint')}</AppText>
      ) : (
        <>
          <View style={styles.section}>
            <SectionTitle>{t('checks:title')}</SectionTitle>
            <CheckList />
          </View>
          <RoomList />
        </>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
  section: { gap: spacing.sm },
});

export default LevelOverview;
