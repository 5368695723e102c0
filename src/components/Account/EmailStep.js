import { useTranslation } from 'react-i18next';

import { useAccountStore } from '../../hooks/useAppContext.js';
import { Banner, Button, TextField } from '../Common/index.js';
import SignInCard from './SignInCard.js';
import { useAsyncAction } from './useAsyncAction.js';

const EmailStep = ({ email, onChangeEmail }) => {
  const { t, i18n } = useTranslation();
  const { status, requestCode, resumeSignIn } = useAccountStore();
  const { isBusy, errorMessage, isServiceError, runAction, clearError } =
    useAsyncAction();
  const isExpired = status === 'expired';

  const sendCode = () => runAction(() => requestCode(email, i18n.language));

  const changeEmail = text => {
    clearError();
    onChangeEmail(text);
  };

  return (
    <SignInCard
      icon={isExpired ? 'cloud-offline-outline' : 'cloud-outline'}
      title={t(
        isExpired ? 'account:signIn.expiredTitle' : 'account:signIn.title',
      )}
      message={t(
        isExpired ? 'account:signIn.expiredMessage' : 'account:signIn.message',
      )}
    >
      <TextField
        label={t('account:signIn.email')}
        placeholder={t('account:signIn.emailPlaceholder')}
        hint={t('account:signIn.emailHint')}
        error={isServiceError ? undefined : errorMessage}
        value={email}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        enterKeyHint="send"
        onChangeText={changeEmail}
        onSubmitEditing={sendCode}
      />
      {isServiceError && <Banner tone="danger" message={errorMessage} />}
      <Button
        label={t('account:signIn.sendCode')}
        isBusy={isBusy}
        onPress={sendCode}
      />
      <Button
        variant="text"
        label={t('account:signIn.hasCode')}
        disabled={isBusy}
        onPress={() => runAction(() => resumeSignIn(email))}
      />
    </SignInCard>
  );
};

export default EmailStep;
