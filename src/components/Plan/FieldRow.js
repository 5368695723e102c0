import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { sizes, spacing } from '../../constants/theme.js';
import { useFontScale } from '../../hooks/useFontScale.js';
import { TextField } from '../Common/index.js';

const MIN_FIELD_WIDTH = 2 * sizes.touchTarget;

/** The fields `names` of `form`, side by side. `labels` overrides a field's usual label. */
const FieldRow = ({ form, names, labels = {} }) => {
  const { t } = useTranslation();
  const flexBasis = MIN_FIELD_WIDTH * useFontScale();
  return (
    <View style={styles.row}>
      {names.map(name => (
        <TextField
          key={name}
          label={labels[name] ?? t(`plan:fields.${name}`)}
          style={[styles.field, { flexBasis }]}
          {...form.getFieldProps(name)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flexGrow: 1 },
});

export default FieldRow;
