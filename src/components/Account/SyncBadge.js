import { useTranslation } from 'react-i18next';

import { useAccountStore } from '../../hooks/useAppContext.js';
import Badge from '../Common/Badge.js';

const BADGES = {
  local: { tone: 'neutral', icon: 'phone-portrait-outline' },
  pending: { tone: 'info', icon: 'cloud-upload-outline' },
  synced: { tone: 'success', icon: 'cloud-done-outline' },
  conflict: { tone: 'danger', icon: 'git-compare-outline' },
};

const getShownState = ({ ownerId, syncState }, { account, status }) => {
  // After a 401 the account may have been deleted, so nothing is shown as stored in it.
  const isUnconfirmed = status === 'expired' && syncState === 'synced';
  return ownerId !== account?.userId || isUnconfirmed ? 'local' : syncState;
};

/** The sync state on a project's card. A project whose account is not signed in here is local. */
const SyncBadge = ({ row }) => {
  const { t } = useTranslation();
  const syncState = useAccountStore(state => getShownState(row, state));

  return row.summary.isNewerFormat ? (
    <Badge
      tone="warning"
      icon="arrow-up-circle-outline"
      label={t('account:notices.updateApp')}
    />
  ) : (
    <Badge
      label={t(`projects:syncStates.${syncState}`)}
      {...BADGES[syncState]}
    />
  );
};

export default SyncBadge;
