import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { sizes, spacing } from '../../constants/theme.js';
import { TextField } from '../Common/index.js';

/** The fields `names` of `form`, side by side. `labels` overrides a field's usual label. */
const FieldRow = ({ form, names, labels = {} }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {names.map(name => (
        <TextField
          key={name}
          label={labels[name] ?? t(`plan:fields.${name}`)}
          style={styles.field}
          {...form.getFieldProps(name)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flexGrow: 1, flexBasis: 2 * sizes.touchTarget },
});

export default FieldRow;
