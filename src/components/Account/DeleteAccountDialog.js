import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountStore } from '../../hooks/useAppContext.js';
import { useToast } from '../../hooks/useToast.js';
import { listInvalidProjects } from '../../stores/accountStore.js';
import { Banner, Dialog } from '../Common/index.js';
import ProblemBanners from './ProblemBanners.js';
import { useAsyncAction } from './useAsyncAction.js';

const DeleteAccountDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const { account, sync, deleteAccount } = useAccountStore();
  const { showToast } = useToast();
  const { isBusy, errorMessage, runAction } = useAsyncAction();
  const [abortController] = useState(() => new AbortController());

  const confirmDeletion = async () => {
    if (await deleteAccount(abortController.signal)) {
      showToast({ message: t('account:delete.done') });
    }
  };

  // The download before the deletion can be long, and Cancel must still work during it.
  const cancelDeletion = () => {
    abortController.abort();
    onClose();
  };

  return (
    <Dialog
      isDestructive
      title={t('account:delete.title')}
      message={t('account:delete.message', { email: account.email })}
      confirmLabel={t('account:delete.confirm')}
      isBusy={isBusy}
      onConfirm={() => runAction(confirmDeletion)}
      onCancel={cancelDeletion}
    >
      <ProblemBanners problems={listInvalidProjects(sync)} />
      {Boolean(errorMessage) && (
        <Banner
          tone="danger"
          message={t('account:delete.failed', { cause: errorMessage })}
        />
      )}
    </Dialog>
  );
};

export default DeleteAccountDialog;
