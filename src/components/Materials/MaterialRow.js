import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme.js';
import { Banner, CheckboxRow } from '../Common/index.js';
import Figure from '../Estimate/Figure.js';

const ShortfallBanner = props => {
  const { t } = useTranslation();
  return (
    <Banner
      icon="cart-outline"
      actionLabel={t('estimate:materials.topUp')}
      style={styles.missing}
      {...props}
    />
  );
};

/** Takes the fields of a presented material, so that `memo` compares their values. */
const MaterialRow = ({ onChange, ...row }) => (
  <>
    <CheckboxRow
      title={row.name}
      subtitle={row.detail}
      value={row.purchased}
      onChange={purchased => onChange(row.id, purchased)}
      trailing={
        <Figure
          variant="subheading"
          color={row.purchased ? 'textHint' : 'brand'}
        >
          {`${row.quantityText} ${row.unit}`}
        </Figure>
      }
    />
    {row.missingText && (
      <ShortfallBanner
        tone={row.purchased ? 'warning' : 'info'}
        message={row.missingText}
        onAction={() => onChange(row.id, true)}
      />
    )}
  </>
);

const styles = StyleSheet.create({
  missing: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});

export default memo(MaterialRow);
