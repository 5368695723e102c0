import { View } from 'react-native';
import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';

import { shadows, sizes, spacing } from '../../../constants/theme.js';
import { BOTTOM_SHEET_PROPS } from '../../Common/index.js';
import { useEditorActions } from '../usePlanEditor.js';
import SelectionPanel from './SelectionPanel.js';

const HEIGHT_FRACTION = 0.38;

// The title, one row of fields and the Save button.
const MIN_HEIGHT = 4 * sizes.row;

/** The selection panel as a sheet with no scrim, low enough to leave the plan in view and in use. */
const SelectionSheet = ({ availableHeight, bottomInset, onLayout }) => {
  const { select } = useEditorActions();
  const maxHeight = Math.min(
    Math.max(HEIGHT_FRACTION * availableHeight, MIN_HEIGHT) + bottomInset,
    availableHeight - spacing.xl,
  );
  return (
    <BottomSheet
      {...BOTTOM_SHEET_PROPS}
      enablePanDownToClose
      backgroundStyle={shadows.bar}
      onClose={() => select(null)}
    >
      <BottomSheetView>
        <View
          onLayout={onLayout}
          style={{ maxHeight, paddingBottom: bottomInset }}
        >
          <SelectionPanel />
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
};

export default SelectionSheet;
