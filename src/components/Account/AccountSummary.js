import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme.js';
import { useAccountStore } from '../../hooks/useAppContext.js';
import { AppText, Badge, Card } from '../Common/index.js';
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

const AccountSummary = () => {
  const { t } = useTranslation();
  const { account, sync } = useAccountStore();
  const summaryKey = getSyncSummaryKey({ account, sync });

  return (
    <Card style={styles.card}>
      <IconDisc icon="person" />
      <View style={styles.details}>
        <AppText variant="subheading" style={styles.email}>
          {account.email}
        </AppText>
        <Badge
          label={t(`account:states.${summaryKey}`)}
          {...BADGES[summaryKey]}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  email: { maxWidth: '100%' },
});

export default AccountSummary;
