import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { palette, radii, spacing } from '../../constants/theme.js';
import { getBounds } from '../../domain/geometry/bounds.js';
import { addScaled } from '../../domain/geometry/point.js';
import { AppText } from '../Common/index.js';
import { getArrowDirection } from '../Plan/arrowKeys.js';
import { CANVAS_INSETS } from './ImportCanvas.js';

const STEP_PIXELS = 1;
const LONG_STEP_PIXELS = 50;

/**
 * One tab stop for each of the image's `points`, shown while it has the focus.
 * The arrow keys call `onMove(index, point)`.
 */
const KeyboardHandles = ({
  points,
  labels,
  viewport,
  onMove,
  onFocusChange,
}) => {
  const { t } = useTranslation();
  const [focusedIndex, setFocusedIndex] = useState(null);

  const changeFocus = index => {
    setFocusedIndex(index);
    onFocusChange?.(index);
  };

  const handleKeyDown = (event, index) => {
    const direction = getArrowDirection(event);
    if (!direction) {
      return;
    }
    event.preventDefault();
    const distance = event.shiftKey ? LONG_STEP_PIXELS : STEP_PIXELS;
    const point = addScaled(points[index], direction, distance);
    onMove(index, point);
    viewport.controls.reveal(getBounds([point]), CANVAS_INSETS);
  };

  return labels.map((label, index) => {
    const hint = t('planImport:keyboardHint', { label });
    return (
      <View
        key={label}
        // This role makes screen readers pass the arrow keys on.
        role="application"
        aria-label={hint}
        tabIndex={0}
        onFocus={() => changeFocus(index)}
        onBlur={() => changeFocus(null)}
        onKeyDown={event => handleKeyDown(event, index)}
        style={[styles.handle, index !== focusedIndex && styles.hidden]}
      >
        <AppText variant="label">{hint}</AppText>
      </View>
    );
  });
};

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    maxWidth: '60%',
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: palette.surface,
    pointerEvents: 'none',
  },
  hidden: { opacity: 0 },
});

export default KeyboardHandles;
