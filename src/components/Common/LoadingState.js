import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { palette, spacing } from '../../constants/theme.js';
import AppText from './AppText.js';

const LoadingState = ({ message }) => {
  const { t } = useTranslation();
  return (
    <View role="status" style={styles.container}>
      <ActivityIndicator size="large" color={palette.brand} aria-hidden />
      <AppText variant="bodyLarge" color="textSecondary">
        {message ?? t('common:loading')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
});

export default LoadingState;
