import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** An empty or error state. `children` are the buttons that say what to do next. */
const MessageState = ({ icon, title, message, isError = false, children }) => (
  <ScrollView contentContainerStyle={styles.container}>
    <View role={isError ? 'alert' : undefined} style={styles.content}>
      <Icon
        name={icon ?? 'alert-circle-outline'}
        size={sizes.iconHero}
        color={isError ? 'danger' : 'brandAccent'}
      />
      <AppText role="heading" aria-level={2} variant="title" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  </ScrollView>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
  },
  content: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    alignItems: 'center',
    gap: spacing.sm,
  },
  actions: { maxWidth: '100%', gap: spacing.sm, marginTop: spacing.md },
});

export default MessageState;
