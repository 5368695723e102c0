import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme.js';
import { AppText, Badge, Touchable } from '../Common/index.js';
import Figure from '../Estimate/Figure.js';
import FigureRow from '../Estimate/FigureRow.js';
import Note from '../Estimate/Note.js';
import Wrap from '../Estimate/Wrap.js';

const SOURCE_BADGES = {
  default: { tone: 'warning' },
  scaled: { tone: 'warning' },
  user: { tone: 'success', icon: 'checkmark' },
};

/** Takes the fields of a presented price item, so that `memo` compares their values. */
const PriceRow = ({ t, onEdit, ...price }) => (
  <Touchable onPress={() => onEdit(price.code)} style={styles.row}>
    <FigureRow trailing={<Figure color="brand">{price.priceText}</Figure>}>
      <AppText variant="label">{price.name}</AppText>
    </FigureRow>
    <FigureRow
      trailing={
        <Note>{t('estimate:prices.perUnit', { unit: price.unit })}</Note>
      }
    >
      <Wrap>
        <Badge
          label={t(`estimate:prices.sources.${price.source}`)}
          {...SOURCE_BADGES[price.source]}
        />
        {price.weightText && <Note>{price.weightText}</Note>}
      </Wrap>
    </FigureRow>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

export default memo(PriceRow);
