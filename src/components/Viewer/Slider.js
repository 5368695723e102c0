import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { viewerSizes } from '../../constants/sceneTheme.js';
import { palette, radii, shadows, spacing } from '../../constants/theme.js';
import { clamp } from '../../domain/geometry/segment.js';
import { AppText, FieldLabel, IconButton } from '../Common/index.js';

const { sliderThumb: THUMB_SIZE, sliderTrack: TRACK_HEIGHT } = viewerSizes;

// A drag starts sideways, so that an upright one still scrolls the panel.
const ACTIVATION_OFFSETS = [-spacing.xs, spacing.xs];

/** A value in `range`. `onPreview` follows a drag and gets null when it ends; `onChange` gets the result. */
const Slider = ({
  label,
  value,
  range,
  step,
  formatValue,
  onPreview,
  onChange,
}) => {
  const { t } = useTranslation();
  const [trackWidth, setTrackWidth] = useState(0);
  const [draggedValue, setDraggedValue] = useState(null);
  const shownValue = draggedValue ?? value;
  const travel = trackWidth - THUMB_SIZE;
  const span = range.max - range.min;
  const thumbOffset = (Math.max(0, travel) * (shownValue - range.min)) / span;

  const snapToStep = rawValue =>
    clamp(
      Number((Math.round(rawValue / step) * step).toFixed(4)),
      range.min,
      range.max,
    );
  const readValue = ({ x }) =>
    snapToStep(range.min + (span * (x - THUMB_SIZE / 2)) / travel);
  const previewValue = nextValue => {
    setDraggedValue(nextValue);
    onPreview(nextValue);
  };
  const commitValue = (event, isSuccess) =>
    isSuccess && onChange(readValue(event));

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX(ACTIVATION_OFFSETS)
      .onUpdate(
        event =>
          readValue(event) !== shownValue && previewValue(readValue(event)),
      )
      .onEnd(commitValue)
      .onFinalize(() => previewValue(null)),
    Gesture.Tap().runOnJS(true).maxDistance(spacing.sm).onEnd(commitValue),
  );

  return (
    <View role="group" aria-label={label}>
      <View style={styles.heading}>
        <FieldLabel>{label}</FieldLabel>
        <AppText variant="strong" aria-live="polite">
          {formatValue(shownValue)}
        </AppText>
      </View>
      <View style={styles.row}>
        <IconButton
          variant="secondary"
          icon="remove"
          label={t('viewer:slider.decrease', { label })}
          disabled={value <= range.min}
          onPress={() => onChange(snapToStep(value - step))}
        />
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            collapsable={false}
            onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
            style={styles.touchArea}
          >
            <View style={styles.track}>
              <View
                style={[
                  styles.track,
                  styles.fill,
                  { width: thumbOffset + THUMB_SIZE / 2 },
                ]}
              />
            </View>
            <View style={[styles.thumb, { left: thumbOffset }]} />
          </View>
        </GestureDetector>
        <IconButton
          variant="secondary"
          icon="add"
          label={t('viewer:slider.increase', { label })}
          disabled={value >= range.max}
          onPress={() => onChange(snapToStep(value + step))}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  touchArea: { flex: 1, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radii.round,
    backgroundColor: palette.border,
  },
  fill: { backgroundColor: palette.brand },
  thumb: {
    ...shadows.card,
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: TRACK_HEIGHT,
    borderColor: palette.brand,
    borderRadius: radii.round,
    backgroundColor: palette.surface,
  },
});

export default Slider;
