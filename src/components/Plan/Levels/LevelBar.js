import { useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import LayersPlus from 'lucide-react-native/icons/layers-plus';
import { useTranslation } from 'react-i18next';

import { sizes, spacing } from '../../../constants/theme.js';
import { getLevelName } from '../../../domain/project/names.js';
import { useIsNarrow } from '../../../hooks/useIsNarrow.js';
import { useOptimisticChoice } from '../../../hooks/useOptimisticChoice.js';
import { Chip, IconButton } from '../../Common/index.js';
import ChecksButton from '../ChecksButton.js';
import { useEditorActions, useEditorContext } from '../usePlanEditor.js';
import AddLevelSheet from './AddLevelSheet.js';
import LevelSheet from './LevelSheet.js';

const LevelChips = () => {
  const { t } = useTranslation();
  const { project, level: openLevel } = useEditorContext();
  const { setLevel } = useEditorActions();
  const [shownLevelId, chooseLevel] = useOptimisticChoice(
    openLevel.id,
    setLevel,
  );
  const scrollRef = useRef(null);
  // On a phone, the ground floor's full name would push the other levels out of view.
  const isCrowded =
    useWindowDimensions().width < sizes.sheetWidth && project.levels.length > 1;
  const getChipLabel = (level, index) =>
    isCrowded && index === 0 && !level.name
      ? t('plan:levels.groundShort')
      : getLevelName(level, index, t);

  // A level that has just been added is at the far end.
  const scrollToChip = ({ nativeEvent }) =>
    scrollRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - sizes.touchTarget),
    });

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View
        role="radiogroup"
        aria-label={t('plan:levels.title')}
        style={styles.chips}
      >
        {project.levels.map((level, index) => (
          <Chip
            key={level.id}
            role="radio"
            aria-checked={level.id === shownLevelId}
            aria-label={getLevelName(level, index, t)}
            label={getChipLabel(level, index)}
            isSelected={level.id === shownLevelId}
            onLayout={event => level.id === shownLevelId && scrollToChip(event)}
            onPress={() => chooseLevel(level.id)}
          />
        ))}
      </View>
    </ScrollView>
  );
};

/** The level switcher, with the plan checks or, on a blank sheet, the way to import a plan. */
const LevelBar = ({ onImport }) => {
  const { t } = useTranslation();
  const { project } = useEditorContext();
  const { savePendingEdit } = useEditorActions();
  const [sheetName, setSheetName] = useState(null);
  const isBlank = project.levels.every(level => level.walls.length === 0);

  const ImportButton = useIsNarrow() ? IconButton : Chip;

  const openSheet = name => {
    savePendingEdit();
    setSheetName(name);
  };
  const closeSheet = () => setSheetName(null);

  return (
    <View style={styles.bar}>
      <LevelChips />
      <IconButton
        icon="ellipsis-horizontal"
        variant="surface"
        label={t('plan:levels.options')}
        onPress={() => openSheet('level')}
      />
      <IconButton
        icon={LayersPlus}
        variant="surface"
        label={t('plan:levels.add')}
        onPress={() => openSheet('add')}
      />
      <View style={styles.end}>
        {isBlank ? (
          <ImportButton
            icon="image-outline"
            label={t('plan:import')}
            onPress={onImport}
          />
        ) : (
          <ChecksButton />
        )}
      </View>
      {sheetName === 'level' && <LevelSheet onClose={closeSheet} />}
      {sheetName === 'add' && (
        <AddLevelSheet onImport={onImport} onClose={closeSheet} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    pointerEvents: 'box-none',
  },
  scroll: { flexGrow: 0, flexShrink: 1 },
  chips: { flexDirection: 'row', gap: spacing.xs },
  end: { marginLeft: 'auto' },
});

export default LevelBar;
