import { StyleSheet, View } from 'react-native';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme.js';
import { useProject } from '../../hooks/useProject.js';
import {
  IconButton,
  useFocusReturn,
  useHeadingFocus,
} from '../Common/index.js';
import OverlayLabel from './OverlayLabel.js';
import { useViewerHistory } from './useViewerHistory.js';

const TopBar = ({ onResetView }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useProject();
  const { canUndo, canRedo, undo, redo } = useViewerHistory();
  const headingRef = useHeadingFocus(project.name, useIsFocused());
  useFocusReturn();

  return (
    <View style={styles.bar}>
      <IconButton
        variant="overlay"
        icon="arrow-back"
        label={t('common:actions.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        <OverlayLabel
          ref={headingRef}
          role="heading"
          aria-level={1}
          variant="strong"
          numberOfLines={1}
        >
          {project.name}
        </OverlayLabel>
      </View>
      {(canUndo || canRedo) && (
        <>
          <IconButton
            variant="overlay"
            icon="arrow-undo"
            label={t('common:actions.undo')}
            disabled={!canUndo}
            onPress={undo}
          />
          <IconButton
            variant="overlay"
            icon="arrow-redo"
            label={t('common:actions.redo')}
            disabled={!canRedo}
            onPress={redo}
          />
        </>
      )}
      <IconButton
        variant="overlay"
        icon="scan"
        label={t('viewer:resetView')}
        disabled={!onResetView}
        onPress={onResetView}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, alignItems: 'flex-start', pointerEvents: 'none' },
});

export default TopBar;
