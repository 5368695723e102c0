import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { palette, sizes, spacing } from '../../../constants/theme.js';
import { fieldStyles } from '../../Common/fieldStyles.js';
import { AppText } from '../../Common/index.js';

/** The `id` of the field that a digit typed anywhere goes to. */
export const TYPED_INPUT_ID = 'plan-typed-input';

/** A text field with its label inside, low enough for the tool dock. It keeps the keyboard open when submitted. */
const InlineField = ({
  label,
  suffix,
  error,
  reading,
  onBlur,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur();
  };

  return (
    <View
      style={[
        fieldStyles.frame,
        styles.frame,
        isFocused && fieldStyles.focused,
        error && styles.invalid,
      ]}
    >
      <AppText
        aria-hidden
        variant="badge"
        color="fieldLabel"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {suffix ? `${label} (${suffix})` : label}
      </AppText>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoComplete="off"
        autoCorrect={false}
        blurOnSubmit={false}
        enterKeyHint="next"
        inputAccessoryViewButtonLabel={t('common:actions.continue')}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[fieldStyles.text, fieldStyles.input, styles.input]}
        {...inputProps}
        // Browsers select after a delay, which would include the digit that brought the focus here.
        selectTextOnFocus={false}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
  invalid: { borderColor: palette.danger, outlineColor: palette.danger },
  label: {
    position: 'absolute',
    top: spacing.xxs,
    left: spacing.sm,
    right: 0,
    pointerEvents: 'none',
  },
  input: {
    width: '100%',
    minHeight: sizes.control - 2 * sizes.border,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
});

export default InlineField;
