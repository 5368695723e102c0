import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Sofa from 'lucide-react-native/icons/sofa';
import { useTranslation } from 'react-i18next';

import { palette, radii, shadows, sizes } from '../../../constants/theme.js';
import { useOptimisticChoice } from '../../../hooks/useOptimisticChoice.js';
import { IconButton } from '../../Common/index.js';
import { useEditorActions, useEditorState } from '../usePlanEditor.js';
import { hasToolChips } from './ToolChips.js';
import ZoomButtons from './ZoomButtons.js';

const ViewControls = ({ controls, hasFurniture, onFit }) => {
  const { t } = useTranslation();
  const { setFurnitureShown } = useEditorActions();
  const [isFurnitureShown, chooseFurnitureShown] = useOptimisticChoice(
    useEditorState(state => state.isFurnitureShown),
    setFurnitureShown,
  );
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
          onPress={() => chooseFurnitureShown(!isFurnitureShown)}
        />
      )}
      {hasSpace && <ZoomButtons controls={controls} />}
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
