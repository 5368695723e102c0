import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Sofa from 'lucide-react-native/icons/sofa';
import { useTranslation } from 'react-i18next';

import { palette, radii, shadows, sizes } from '../../../constants/theme.js';
import { IconButton } from '../../Common/index.js';
import { useEditorActions, useEditorState } from '../usePlanEditor.js';
import { hasToolChips } from './ToolChips.js';

export const ZOOM_FACTOR = 1.5;

const ViewControls = ({ controls, hasFurniture, onFit }) => {
  const { t } = useTranslation();
  const { setFurnitureShown } = useEditorActions();
  const isFurnitureShown = useEditorState(state => state.isFurnitureShown);
  const isRowShared = useEditorState(state => hasToolChips(state.toolName));
  const hasSpace =
    useWindowDimensions().width >= sizes.sheetWidth || !isRowShared;

  return (
    <View style={styles.group}>
      {hasSpace && hasFurniture && (
        <IconButton
          role="switch"
          aria-checked={isFurnitureShown}
          icon={Sofa}
          label={t('plan:view.furniture')}
          variant={isFurnitureShown ? 'primary' : 'plain'}
          onPress={() => setFurnitureShown(!isFurnitureShown)}
        />
      )}
      {hasSpace && (
        <>
          <IconButton
            icon="remove"
            label={t('plan:view.zoomOut')}
            onPress={() => controls.moveBy(1 / ZOOM_FACTOR)}
          />
          <IconButton
            icon="add"
            label={t('plan:view.zoomIn')}
            onPress={() => controls.moveBy(ZOOM_FACTOR)}
          />
        </>
      )}
      <IconButton
        icon="scan-outline"
        label={t('plan:view.fit')}
        onPress={onFit}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  group: {
    ...shadows.bar,
    flexDirection: 'row',
    marginLeft: 'auto',
    borderRadius: radii.round,
    backgroundColor: palette.surface,
  },
});

export default ViewControls;
