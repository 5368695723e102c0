import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { palette } from '../../constants/theme.js';
import AppText from './AppText.js';
import FieldLabel from './FieldLabel.js';
import { fieldStyles } from './fieldStyles.js';

/** `reading` echoes the value as it was parsed, so that a misread amount is seen before it is applied. */
const TextField = ({
  label,
  suffix,
  hint,
  reading,
  error,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View style={[fieldStyles.field, style]}>
      <FieldLabel>{label}</FieldLabel>
      <View
        style={[
          fieldStyles.frame,
          fieldStyles.row,
          isFocused && fieldStyles.focused,
          error && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          inputAccessoryViewButtonLabel={t('common:actions.done')}
          placeholderTextColor={palette.textHint}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[fieldStyles.text, fieldStyles.input]}
          {...inputProps}
        />
        {Boolean(suffix) && <AppText color="textHint">{suffix}</AppText>}
      </View>
      {Boolean(error) && (
        <AppText role="alert" variant="captionStrong" color="danger">
          {error}
        </AppText>
      )}
      {Boolean(reading) && (
        <AppText variant="captionStrong" color="brandOnTint">
          {reading}
        </AppText>
      )}
      {Boolean(hint) && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  invalid: { borderColor: palette.danger, outlineColor: palette.danger },
});

export default TextField;
