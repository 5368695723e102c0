import { useTranslation } from 'react-i18next';

import { useAccountStore } from '../../hooks/useAppContext.js';
import { useDescribeError } from '../../hooks/useDescribeError.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useToast } from '../../hooks/useToast.js';
import {
  Banner,
  Button,
  ListRow,
  RowGroup,
  SwitchRow,
} from '../Common/index.js';
import ProblemBanners from './ProblemBanners.js';

const describePendingWork = (sync, t) =>
  [
    ['account:sync.projectCount', sync.pendingProjectCount],
    [
      'account:sync.imageCount',
      sync.pendingUploadCount + sync.pendingDownloadCount,
    ],
  ]
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, { count }))
    .join(', ');

const SyncPanel = () => {
  const { t } = useTranslation();
  const { account, sync, setSyncEnabled, syncNow } = useAccountStore();
  const { formatDateTime } = useFormatter();
  const { showError } = useToast();
  const describeError = useDescribeError();
  const { isSyncEnabled } = account;
  const pendingWork = describePendingWork(sync, t);

  return (
    <>
      <RowGroup title={t('account:sync.title')}>
        <SwitchRow
          icon={isSyncEnabled ? 'cloud-outline' : 'cloud-offline-outline'}
          title={t(isSyncEnabled ? 'account:sync.on' : 'account:sync.off')}
          subtitle={t(
            isSyncEnabled ? 'account:sync.onHint' : 'account:sync.offHint',
          )}
          value={isSyncEnabled}
          onChange={isEnabled => setSyncEnabled(isEnabled).catch(showError)}
        />
        <ListRow
          icon="time-outline"
          title={t('account:sync.lastSync')}
          subtitle={
            sync.lastSyncAt
              ? formatDateTime(sync.lastSyncAt)
              : t('account:sync.never')
          }
        />
        {pendingWork !== '' && (
          <ListRow
            icon="cloud-upload-outline"
            title={t('account:sync.waiting')}
            subtitle={pendingWork}
          />
        )}
      </RowGroup>
      {isSyncEnabled && (
        <Button
          variant="secondary"
          icon="sync-outline"
          label={t('account:sync.now')}
          isBusy={sync.isSyncing}
          onPress={() => syncNow().catch(showError)}
        />
      )}
      {sync.error && (
        <Banner tone="danger" message={describeError(sync.error)} />
      )}
      <ProblemBanners problems={sync.problems} />
    </>
  );
};

export default SyncPanel;
