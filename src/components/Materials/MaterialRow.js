import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme.js';
import { Banner, CheckboxRow } from '../Common/index.js';
import Figure from '../Estimate/Figure.js';

/** `row` is a presented material. */
const MaterialRow = ({ row, onChange }) => {
  const { t } = useTranslation();
  return (
    <>
      <CheckboxRow
        title={row.name}
        subtitle={row.detail}
        value={row.purchased}
        onChange={onChange}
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
        <Banner
          icon="cart-outline"
          tone={row.purchased ? 'warning' : 'info'}
          message={row.missingText}
          actionLabel={t('estimate:materials.topUp')}
          onAction={() => onChange(true)}
          style={styles.missing}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  missing: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});

export default MaterialRow;
