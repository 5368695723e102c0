import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { palette, radii, spacing } from '../../constants/theme.js';
import { fieldStyles } from './fieldStyles.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

const SearchBar = ({ label, value, onChange }) => {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.frame,
        fieldStyles.row,
        styles.bar,
        isFocused && fieldStyles.focused,
      ]}
    >
      <Icon name="search" color="brand" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textHint}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[fieldStyles.text, fieldStyles.input]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common:actions.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { paddingRight: spacing.xs, borderRadius: radii.xl },
});

export default SearchBar;
