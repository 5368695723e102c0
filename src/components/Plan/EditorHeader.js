import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { sizes, spacing } from '../../constants/theme.js';
import { useOpenProjectStore } from '../../hooks/useAppContext.js';
import { IconButton, ScreenHeader } from '../Common/index.js';
import LiveTotals from './LiveTotals.js';
import CaptionedButton from './Tools/CaptionedButton.js';
import { useEditorActions, useEditorContext } from './usePlanEditor.js';

const DESTINATION_ICONS = {
  Viewer: 'cube-outline',
  Estimate: 'calculator-outline',
  Export: 'share-outline',
};

const LiveBar = () => {
  const { t } = useTranslation();
  const { undo, redo } = useEditorActions();
  const canUndo = useOpenProjectStore(state => state.undoStack.length > 0);
  const canRedo = useOpenProjectStore(state => state.redoStack.length > 0);
  return (
    <View style={styles.liveBar}>
      <LiveTotals />
      <IconButton
        icon="arrow-undo-outline"
        label={t('common:actions.undo')}
        disabled={!canUndo}
        onPress={undo}
      />
      <IconButton
        icon="arrow-redo-outline"
        label={t('common:actions.redo')}
        disabled={!canRedo}
        onPress={redo}
      />
    </View>
  );
};

/** The project's name, the ways to its other screens, and the live bar, which joins the title row where there is room. */
const EditorHeader = ({ onNavigate }) => {
  const { t } = useTranslation();
  const { project } = useEditorContext();
  const isOneRow = useWindowDimensions().width >= sizes.contentWidth;

  return (
    <ScreenHeader
      isPlain
      title={project.name}
      trailing={
        <View style={styles.trailing}>
          {isOneRow && <LiveBar />}
          {Object.entries(DESTINATION_ICONS).map(([routeName, icon]) => (
            <CaptionedButton
              key={routeName}
              icon={icon}
              label={t(`plan:destinations.${routeName}`)}
              variant="secondary"
              onPress={() => onNavigate(routeName)}
              style={styles.destination}
            />
          ))}
        </View>
      }
    >
      {!isOneRow && <LiveBar />}
    </ScreenHeader>
  );
};

const styles = StyleSheet.create({
  liveBar: { flexDirection: 'row', alignItems: 'center' },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  destination: {
    minWidth: sizes.control,
    paddingHorizontal: spacing.xs + spacing.xxs,
  },
});

export default EditorHeader;
