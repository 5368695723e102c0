import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  palette,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../../constants/theme.js';
import { scale } from '../../../domain/geometry/point.js';
import { AppText, Icon } from '../../Common/index.js';
import { getArrowDirection } from '../arrowKeys.js';
import { useEditorActions } from '../usePlanEditor.js';

const STEP_METRES = 0.1;
const LONG_STEP_METRES = 1;

/** A tab stop that shows a crosshair in the middle of the canvas. The arrow keys move it over the plan, and Enter clicks there. */
const KeyboardCursor = ({ controls }) => {
  const { t } = useTranslation();
  const { hoverPointer, pressPointer, releasePointer } = useEditorActions();
  const [isFocused, setIsFocused] = useState(false);
  const viewRef = useRef(null);
  const hint = t('plan:keyboardCursor');

  // A click on the canvas moves no focus, and the arrow keys must then nudge its selection.
  useEffect(() => {
    const blurCursor = () => viewRef.current?.blur();
    window.addEventListener('pointerdown', blurCursor, true);
    return () => window.removeEventListener('pointerdown', blurCursor, true);
  }, []);

  const handleKeyDown = event => {
    const direction = getArrowDirection(event);
    const pointer = controls.getCenterPointer();
    if (direction) {
      event.preventDefault();
      const metres = event.shiftKey ? LONG_STEP_METRES : STEP_METRES;
      controls.moveBy(1, scale(direction, -metres / pointer.metresPerPixel));
      hoverPointer(controls.getCenterPointer());
    } else if (event.key === 'Enter') {
      pressPointer(pointer);
      releasePointer(pointer);
    }
  };

  return (
    <View
      ref={viewRef}
      // This role makes screen readers, and the editor's shortcuts, pass the arrow keys on.
      role="application"
      aria-label={hint}
      tabIndex={0}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onKeyDown={handleKeyDown}
      style={styles.area}
    >
      {isFocused && (
        <>
          <Icon name="locate-outline" size={sizes.iconLarge} color="danger" />
          <AppText variant="label" align="center" style={styles.hint}>
            {hint}
          </AppText>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hint: {
    ...shadows.bar,
    position: 'absolute',
    top: sizes.row,
    maxWidth: '90%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: palette.surface,
  },
});

export default KeyboardCursor;
