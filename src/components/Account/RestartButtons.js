import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useAccountStore } from '../../hooks/useAppContext.js';
import { useToast } from '../../hooks/useToast.js';
import { Banner, Button } from '../Common/index.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useCountdown } from './useCountdown.js';

/** The two ways to start a sign-in again: a new code, or another address. */
const RestartButtons = ({ canResend = true }) => {
  const { t, i18n } = useTranslation();
  const { signIn, requestCode, cancelSignIn } = useAccountStore();
  const { showToast } = useToast();
  const { isBusy, errorMessage, runAction } = useAsyncAction();
  const timeLeft = useCountdown(signIn.resendAt);

  const resendCode = async () => {
    if (await requestCode(signIn.email, i18n.language)) {
      showToast({ message: t('account:code.resent') });
    }
  };

  return (
    <View>
      {Boolean(errorMessage) && <Banner tone="danger" message={errorMessage} />}
      {canResend && (
        <Button
          variant="text"
          label={
            timeLeft
              ? t('account:code.resendIn', { time: timeLeft })
              : t('account:code.resend')
          }
          disabled={timeLeft !== null}
          isBusy={isBusy}
          onPress={() => runAction(resendCode)}
        />
      )}
      <Button
        variant="text"
        label={t('account:code.changeEmail')}
        onPress={cancelSignIn}
      />
    </View>
  );
};

export default RestartButtons;
