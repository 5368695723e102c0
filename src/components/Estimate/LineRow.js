import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { palette, sizes, spacing } from '../../constants/theme.js';
import { AppText, Badge, Touchable } from '../Common/index.js';
import Figure from './Figure.js';
import FigureRow from './FigureRow.js';
import Wrap from './Wrap.js';

/** Returns "109.60 m² × $3.63 × 1.3" for a presented line. */
export const formatCalculation = line =>
  [line.quantityText, line.unit, '×', line.unitPriceText, line.finishFactorText]
    .filter(Boolean)
    .join(' ');

/** `t` is a prop because a `useTranslation` in each of 150 rows is slow. */
const LineRow = ({ line, t, onEdit }) => {
  const { quantityOverridden, isCustom, overrides } = line.source;
  return (
    <Touchable onPress={() => onEdit(line.id)} style={lineStyles.row}>
      <FigureRow trailing={<Figure>{line.totalText}</Figure>}>
        <AppText variant="label">{line.description}</AppText>
      </FigureRow>
      <Wrap>
        <AppText color="textSecondary">{formatCalculation(line)}</AppText>
        {line.estimated && (
          <Badge tone="warning" label={t('estimate:badges.estimated')} />
        )}
        {quantityOverridden && !isCustom && (
          <Badge tone="info" label={t('estimate:badges.ownQuantity')} />
        )}
        {overrides.includesMaterials && (
          <Badge tone="info" label={t('estimate:badges.withMaterials')} />
        )}
      </Wrap>
    </Touchable>
  );
};

export const lineStyles = StyleSheet.create({
  row: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: palette.border,
  },
});

export default memo(LineRow);
