import { useTranslation } from 'react-i18next';

import { useAccountStore } from '../../hooks/useAppContext.js';
import { Banner, Dialog } from '../Common/index.js';
import { hasUnsentWork } from './syncSummary.js';
import { useAsyncAction } from './useAsyncAction.js';

const SignOutDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const { sync, signOut } = useAccountStore();
  const { isBusy, errorMessage, runAction } = useAsyncAction();

  return (
    <Dialog
      title={t('account:signOut.title')}
      message={t('account:signOut.message')}
      confirmLabel={t('account:signOut.action')}
      isBusy={isBusy}
      onConfirm={() => runAction(signOut)}
      onCancel={onClose}
    >
      {hasUnsentWork(sync) && <Banner message={t('account:signOut.pending')} />}
      {Boolean(errorMessage) && <Banner tone="danger" message={errorMessage} />}
    </Dialog>
  );
};

export default SignOutDialog;
