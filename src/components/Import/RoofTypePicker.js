import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import {
  maxFontScales,
  palette,
  radii,
  sizes,
  spacing,
} from '../../constants/theme.js';
import { ROOF_TYPES } from '../../domain/project/enums.js';
import { AppText, FieldLabel, Touchable } from '../Common/index.js';

// One house seen from a corner: its front, its side and the faces of each roof.
const FRONT_WALL = 'M10 32L54 42V62L10 52Z';
const SIDE_WALL = 'M54 42L82 31V51L54 62Z';
const PICTURES = {
  flat: {
    sideWall: SIDE_WALL,
    roof: 'M7 29L38 18L85 28L54 40ZM7 29V33L54 44L85 32V28L54 40Z',
  },
  gable: {
    sideWall: 'M54 42L69 17L82 31V51L54 62Z',
    roof: 'M6 33L24 7L69 17L54 44Z',
  },
  hip: {
    sideWall: SIDE_WALL,
    roof: 'M6 33L32 11L58 17L54 44ZM58 17L86 31L54 44Z',
  },
};

const RoofPicture = ({ type }) => (
  <Svg
    aria-hidden
    width="100%"
    height={sizes.iconHero}
    viewBox="0 0 92 68"
    stroke={palette.fieldLabel}
    strokeWidth={1.5}
    strokeLinejoin="round"
  >
    <Path d={FRONT_WALL} fill={palette.surface} />
    <Path d={PICTURES[type].sideWall} fill={palette.border} />
    <Path d={PICTURES[type].roof} fill={palette.brandAccent} />
  </Svg>
);

const RoofTypePicker = ({ value, onChange }) => {
  const { t } = useTranslation();
  const label = t('planImport:details.roofType');
  return (
    <View style={styles.field}>
      <FieldLabel>{label}</FieldLabel>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {ROOF_TYPES.map(type => (
          <Touchable
            key={type}
            role="radio"
            aria-checked={type === value}
            onPress={() => onChange(type)}
            style={[styles.option, type === value && styles.selected]}
          >
            <RoofPicture type={type} />
            <AppText
              variant="strong"
              align="center"
              maxFontSizeMultiplier={maxFontScales.bar}
              color={type === value ? 'brandOnTint' : 'text'}
            >
              {t(`common:roofTypes.${type}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    padding: spacing.xs,
    borderWidth: sizes.borderStrong,
    borderColor: palette.border,
    borderRadius: radii.md,
  },
  selected: { borderColor: palette.brand, backgroundColor: palette.brandTrack },
});

export default RoofTypePicker;
