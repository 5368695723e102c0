import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { palette, radii, sizes, spacing } from '../../constants/theme.js';
import { CODE_LENGTH } from '../../services/api/protocol.js';
import { fieldStyles } from '../Common/fieldStyles.js';
import { AppText, FieldLabel } from '../Common/index.js';

/** One box for each digit, over a single input that takes typing, pasting and autofill. */
const CodeBoxes = ({ label, error, onChange, ...inputProps }) => {
  const renderCell = ({ index, symbol, isFocused }) => (
    <View
      key={index}
      aria-hidden
      style={[
        fieldStyles.frame,
        styles.cell,
        error && styles.invalid,
        isFocused && fieldStyles.focused,
      ]}
    >
      <AppText variant="title">{symbol}</AppText>
    </View>
  );

  return (
    <View style={fieldStyles.field}>
      <FieldLabel>{label}</FieldLabel>
      <CodeField
        autoFocus
        aria-label={label}
        aria-invalid={Boolean(error)}
        cellCount={CODE_LENGTH}
        inputMode="numeric"
        textContentType="oneTimeCode"
        // A limit would cut a pasted code that has spaces in it.
        maxLength={undefined}
        // Android shows no Paste menu while the caret is hidden.
        caretHidden={inputProps.value !== ''}
        rootStyle={styles.row}
        textInputStyle={styles.input}
        renderCell={renderCell}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        {...inputProps}
      />
      {Boolean(error) && (
        <AppText role="alert" variant="captionStrong" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  input: { color: palette.transparent },
  invalid: { borderColor: palette.danger },
});

export default CodeBoxes;
