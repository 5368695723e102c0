import { useTranslation } from 'react-i18next';

import { useAccountStore } from '../../hooks/useAppContext.js';
import { Badge } from '../Common/index.js';

const BADGES = {
  local: { tone: 'neutral', icon: 'phone-portrait-outline' },
  pending: { tone: 'info', icon: 'cloud-upload-outline' },
  synced: { tone: 'success', icon: 'cloud-done-outline' },
  conflict: { tone: 'danger', icon: 'git-compare-outline' },
};

/** The sync state on a project's card. A project whose account is not signed in here is local. */
const SyncBadge = ({ row }) => {
  const { t } = useTranslation();
  const userId = useAccountStore(state => state.account?.userId);
  const syncState = row.ownerId === userId ? row.syncState : 'local';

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
