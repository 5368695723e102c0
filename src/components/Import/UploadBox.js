import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import Svg, { Path, Rect } from 'react-native-svg';

import { palette, radii, sizes, spacing } from '../../constants/theme.js';
import { AppText, Touchable } from '../Common/index.js';

/** A small plan between the corners of a viewfinder. */
const PlanPicture = () => (
  <Svg
    aria-hidden
    width={sizes.launchLogo}
    height={sizes.thumbnailWidth}
    viewBox="0 0 128 110"
    fill="none"
  >
    <Rect x={12} y={12} width={104} height={86} rx={6} fill={palette.surface} />
    <Path
      d="M52 84H26V26H38M54 26H102V62M102 76V84H66M70 26V44M70 56H102M26 56H44"
      stroke={palette.text}
      strokeWidth={3.5}
    />
    <Path
      d="M52 84V70A14 14 0 0 1 66 84M70 56H58A12 12 0 0 1 70 44M38 26H54M102 62V76"
      stroke={palette.brandAccent}
      strokeWidth={1.5}
    />
    <Path
      d="M2 22V10A8 8 0 0 1 10 2H22M106 2H118A8 8 0 0 1 126 10V22M126 88V100A8 8 0 0 1 118 108H106M22 108H10A8 8 0 0 1 2 100V88"
      stroke={palette.brand}
      strokeWidth={3}
      strokeLinecap="round"
    />
  </Svg>
);

const UploadBox = ({ acceptsDrops, onPress }) => {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('planImport:source.choose')}
      onPress={onPress}
      style={styles.box}
    >
      <PlanPicture />
      <AppText
        variant="subheading"
        color="brandOnTint"
        align="center"
        style={styles.title}
      >
        {t('planImport:source.choose')}
      </AppText>
      {acceptsDrops && (
        <AppText align="center">{t('planImport:source.drop')}</AppText>
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('planImport:source.formats')}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    maxHeight: sizes.dialogWidth,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    borderWidth: sizes.borderStrong,
    borderStyle: 'dashed',
    borderColor: palette.brand,
    borderRadius: radii.md,
    backgroundColor: palette.brandTrack,
  },
  title: { marginTop: spacing.md },
});

export default UploadBox;
