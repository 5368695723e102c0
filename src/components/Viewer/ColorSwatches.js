import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { viewerSizes } from '../../constants/sceneTheme.js';
import { palette, radii, sizes } from '../../constants/theme.js';
import { useOptimisticChoice } from '../../hooks/useOptimisticChoice.js';
import { FieldLabel, Touchable } from '../Common/index.js';

/** One choice among `colors`, an object from each colour's key to its value. */
const ColorSwatches = ({ colors, value, onChange }) => {
  const { t } = useTranslation();
  const [shownValue, choose] = useOptimisticChoice(value, onChange);
  return (
    <View>
      <FieldLabel>
        {t('viewer:finishes.chosenColor', {
          name: t(`viewer:colors.${shownValue}`),
        })}
      </FieldLabel>
      <View
        role="radiogroup"
        aria-label={t('viewer:finishes.color')}
        style={styles.swatches}
      >
        {Object.entries(colors).map(([key, backgroundColor]) => (
          <Touchable
            key={key}
            role="radio"
            aria-checked={key === shownValue}
            aria-label={t(`viewer:colors.${key}`)}
            onPress={() => choose(key)}
            style={[styles.ring, key === shownValue && styles.selected]}
          >
            <View style={[styles.swatch, { backgroundColor }]} />
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  ring: {
    padding: (sizes.touchTarget - viewerSizes.swatch) / 2 - sizes.borderStrong,
    borderWidth: sizes.borderStrong,
    borderColor: palette.transparent,
    borderRadius: radii.round,
  },
  selected: { borderColor: palette.brand },
  swatch: {
    width: viewerSizes.swatch,
    height: viewerSizes.swatch,
    borderWidth: sizes.border,
    borderColor: palette.controlBorder,
    borderRadius: radii.round,
  },
});

export default ColorSwatches;
