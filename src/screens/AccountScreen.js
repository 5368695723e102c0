import { useTranslation } from 'react-i18next';

import AccountActions from '../components/Account/AccountActions.js';
import AccountSummary from '../components/Account/AccountSummary.js';
import OtherAccountProjects from '../components/Account/OtherAccountProjects.js';
import PageLinks from '../components/Account/PageLinks.js';
import SignInPanel from '../components/Account/SignInPanel.js';
import SyncPanel from '../components/Account/SyncPanel.js';
import {
  LoadingState,
  MessageState,
  Screen,
  ScreenHeader,
  ScreenScroll,
} from '../components/Common/index.js';
import { useAccountStore, useServices } from '../hooks/useAppContext.js';

const AccountScreen = () => {
  const { t } = useTranslation();
  const { backend } = useServices();
  const status = useAccountStore(state => state.status);
  const header = (
    <ScreenHeader title={t('account:title')}>
      {status === 'signedIn' && <AccountSummary />}
    </ScreenHeader>
  );

  if (!backend.serverUrl) {
    return (
      <Screen header={header}>
        <MessageState
          icon="cloud-offline-outline"
          title={t('account:noServer.title')}
          message={t('account:noServer.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <ScreenScroll key={status}>
        {status === 'loading' && <LoadingState />}
        {(status === 'signedOut' || status === 'expired') && <SignInPanel />}
        {status === 'signedIn' && (
          <>
            <OtherAccountProjects />
            <SyncPanel />
            <PageLinks />
            <AccountActions />
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
};

export default AccountScreen;
