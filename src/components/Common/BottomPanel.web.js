/** The browser's BottomPanel. A CSS animation keeps Reanimated out of the first load. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { durations, sizes } from '../../constants/theme.js';
import PanelHandle from './PanelHandle.js';
import { panelStyles } from './panelStyles.js';

const DISMISS_DISTANCE = sizes.row;

const BottomPanel = ({ isDismissible = true, onClose, children }) => {
  const [drag, setDrag] = useState(null);

  const startDrag = ({ currentTarget, nativeEvent }) => {
    currentTarget.setPointerCapture(nativeEvent.pointerId);
    setDrag({ startY: nativeEvent.clientY, distance: 0 });
  };

  const continueDrag = ({ nativeEvent }) =>
    setDrag(
      current =>
        current && {
          ...current,
          distance: Math.max(0, nativeEvent.clientY - current.startY),
        },
    );

  const endDrag = ({ nativeEvent }) => {
    setDrag(null);
    if (drag && nativeEvent.clientY - drag.startY > DISMISS_DISTANCE) {
      onClose();
    }
  };

  return (
    <View style={styles.clip}>
      <View
        style={[
          panelStyles.surface,
          styles.panel,
          drag && { transform: [{ translateY: drag.distance }] },
        ]}
      >
        <View
          testID="panel-handle"
          onPointerDown={isDismissible ? startDrag : undefined}
          onPointerMove={continueDrag}
          onPointerUp={endDrag}
          onPointerCancel={() => setDrag(null)}
          style={styles.dragArea}
        >
          <PanelHandle />
        </View>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // Unlike a hidden overflow, a clipped one does not scroll when a field takes focus mid-animation.
  clip: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    overflow: 'clip',
    pointerEvents: 'box-none',
  },
  panel: {
    animationDuration: `${durations.sheet}ms`,
    animationTimingFunction: 'ease-out',
    animationKeyframes: { from: { transform: 'translateY(100%)' } },
  },
  dragArea: { cursor: 'grab', touchAction: 'none' },
});

export default BottomPanel;
