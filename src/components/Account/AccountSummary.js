import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { sizes, spacing } from '../../constants/theme.js';
import { useAccountStore } from '../../hooks/useAppContext.js';
import { AppText, Badge } from '../Common/index.js';
import IconDisc from './IconDisc.js';
import { getSyncSummaryKey } from './syncSummary.js';

const BADGES = {
  off: { tone: 'neutral', icon: 'pause-outline' },
  syncing: { tone: 'info', icon: 'sync-outline' },
  offline: { tone: 'neutral', icon: 'cloud-offline-outline' },
  failed: { tone: 'warning', icon: 'time-outline' },
  incomplete: { tone: 'warning', icon: 'warning-outline' },
  waiting: { tone: 'info', icon: 'cloud-upload-outline' },
  current: { tone: 'success', icon: 'cloud-done-outline' },
};

/** The hero of the blue header. It is one row on a short screen. */
const AccountSummary = () => {
  const { t } = useTranslation();
  const { account, sync } = useAccountStore();
  const summaryKey = getSyncSummaryKey({ account, sync });
  const isTall = useWindowDimensions().height > sizes.sheetWidth;

  return (
    <View style={[styles.hero, !isTall && styles.row]}>
      <IconDisc icon="person" />
      <View style={[styles.details, isTall && styles.centered]}>
        <AppText
          variant="subheading"
          color="textInverse"
          align={isTall ? 'center' : 'left'}
          style={styles.email}
        >
          {account.email}
        </AppText>
        <Badge
          label={t(`account:states.${summaryKey}`)}
          {...BADGES[summaryKey]}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', paddingBottom: 0 },
  details: {
    maxWidth: '100%',
    flexShrink: 1,
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  centered: { alignItems: 'center' },
  email: { maxWidth: '100%' },
});

export default AccountSummary;
