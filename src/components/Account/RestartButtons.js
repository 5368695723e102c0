import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { sizes } from '../../constants/theme.js';
import { useAccountStore } from '../../hooks/useAppContext.js';
import { useToast } from '../../hooks/useToast.js';
import { AppText, Banner, Button } from '../Common/index.js';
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
      {timeLeft !== null && (
        <View style={styles.countdown}>
          <AppText color="textSecondary" align="center">
            {t('account:code.resendIn', { time: timeLeft })}
          </AppText>
        </View>
      )}
      {canResend && timeLeft === null && (
        <Button
          variant="text"
          label={t('account:code.resend')}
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

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.control, justifyContent: 'center' },
});

export default RestartButtons;
