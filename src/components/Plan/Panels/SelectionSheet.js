import { View } from 'react-native';

import { sizes, spacing } from '../../../constants/theme.js';
import { BottomPanel } from '../../Common/index.js';
import { useEditorActions } from '../usePlanEditor.js';

const HEIGHT_FRACTION = 0.38;

// The title, one row of fields and the Save button.
const MIN_HEIGHT = 4 * sizes.row;

/** The selection panel as a sheet with no scrim, low enough to leave the plan in view and in use. */
const SelectionSheet = ({
  availableHeight,
  bottomInset,
  onLayout,
  children,
}) => {
  const { select } = useEditorActions();
  const maxHeight = Math.min(
    Math.max(HEIGHT_FRACTION * availableHeight, MIN_HEIGHT) + bottomInset,
    availableHeight - spacing.xl,
  );
  return (
    <BottomPanel onClose={() => select(null)}>
      <View
        onLayout={onLayout}
        style={{ maxHeight, paddingBottom: bottomInset }}
      >
        {children}
      </View>
    </BottomPanel>
  );
};

export default SelectionSheet;
