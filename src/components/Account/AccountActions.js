import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountStore } from '../../hooks/useAppContext.js';
import { ListRow, RowGroup } from '../Common/index.js';
import DeleteAccountDialog from './DeleteAccountDialog.js';
import SignOutDialog from './SignOutDialog.js';

const AccountActions = () => {
  const { t } = useTranslation();
  const isSignedIn = useAccountStore(state => state.status === 'signedIn');
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="log-out-outline"
          title={t('account:signOut.action')}
          trailing={null}
          onPress={() => setDialogName('signOut')}
        />
        {isSignedIn && (
          <ListRow
            isDestructive
            icon="trash-outline"
            title={t('account:delete.action')}
            trailing={null}
            onPress={() => setDialogName('delete')}
          />
        )}
      </RowGroup>
      {dialogName === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {dialogName === 'delete' && <DeleteAccountDialog onClose={closeDialog} />}
    </>
  );
};

export default AccountActions;
