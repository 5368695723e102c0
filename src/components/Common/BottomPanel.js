import { View } from 'react-native';
import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';

import { durations } from '../../constants/theme.js';
import PanelHandle from './PanelHandle.js';
import { panelStyles } from './panelStyles.js';

const ANIMATION = { duration: durations.sheet };

const PanelBackground = ({ style }) => (
  <View style={[style, panelStyles.surface]} />
);

/** A panel as tall as `children` that rises from the bottom of its parent. Dragging its handle down calls `onClose`. */
const BottomPanel = ({ isDismissible = true, onClose, children }) => (
  <BottomSheet
    // The defaults would announce the sheet as one slider, and hide its fields from screen readers.
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    animationConfigs={ANIMATION}
    backgroundComponent={PanelBackground}
    handleComponent={PanelHandle}
    enableContentPanningGesture={false}
    enableOverDrag={false}
    enablePanDownToClose={isDismissible}
    onClose={onClose}
  >
    <BottomSheetView>{children}</BottomSheetView>
  </BottomSheet>
);

export default BottomPanel;
