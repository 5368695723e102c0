import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  palette,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../constants/theme.js';
import { IconButton } from '../Common/index.js';
import PanZoomView from '../Plan/Canvas/PanZoomView.js';
import ZoomButtons from '../Plan/Tools/ZoomButtons.js';

// A drag that starts nearer to the side would be taken for Android's back gesture.
const MARGIN = spacing.xxxl;

export const CANVAS_INSETS = {
  top: spacing.lg,
  left: MARGIN,
  right: MARGIN,
  bottom: sizes.touchTarget + spacing.xl,
};

/** A `PanZoomView` with zoom buttons. It fits `bounds` at first, and again when its width or `fitKey` changes. */
const ImportCanvas = ({ viewport, bounds, fitKey, ...panZoomProps }) => {
  const { t } = useTranslation();
  const { controls, size } = viewport;
  const fitBounds = () => controls.fit(bounds, CANVAS_INSETS);

  const refit = useEffectEvent(fitBounds);
  const width = size?.width;
  useEffect(() => {
    if (width) {
      refit();
    }
  }, [width, fitKey]);

  return (
    <>
      <PanZoomView
        viewport={viewport}
        testID="plan-canvas"
        style={styles.canvas}
        {...panZoomProps}
      />
      <View style={styles.buttons}>
        <ZoomButtons controls={controls} />
        <IconButton
          icon="scan-outline"
          label={t('plan:view.fit')}
          onPress={fitBounds}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  canvas: { backgroundColor: palette.border },
  buttons: {
    ...shadows.bar,
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    borderRadius: radii.round,
    backgroundColor: palette.surface,
  },
});

export default ImportCanvas;
