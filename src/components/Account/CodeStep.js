import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountStore } from '../../hooks/useAppContext.js';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
} from '../../services/api/protocol.js';
import { Refusal } from '../../utils/refusal.js';
import { Banner, Button } from '../Common/index.js';
import CodeBoxes from './CodeBoxes.js';
import RestartButtons from './RestartButtons.js';
import SignInCard from './SignInCard.js';
import { useAsyncAction } from './useAsyncAction.js';

const CodeStep = () => {
  const { t } = useTranslation();
  const { signIn, verifyCode } = useAccountStore();
  const { isBusy, errorMessage, isServiceError, runAction, clearError } =
    useAsyncAction();
  const [code, setCode] = useState('');

  const submitCode = digits =>
    runAction(async () => {
      if (digits.length < CODE_LENGTH) {
        throw new Refusal('account:code.incomplete');
      }
      try {
        await verifyCode(digits);
      } catch (error) {
        // After any other failure the same digits can be sent again.
        if (error.code === 'wrongCode') {
          setCode('');
        }
        throw error;
      }
    });

  const changeCode = digits => {
    if (digits === code) {
      return;
    }
    clearError();
    setCode(digits);
    if (digits.length === CODE_LENGTH) {
      submitCode(digits);
    }
  };

  return (
    <SignInCard
      icon="mail-unread-outline"
      title={t('account:code.title')}
      message={t('account:code.message', {
        email: signIn.email,
        minutes: CODE_LIFETIME_MINUTES,
      })}
    >
      <CodeBoxes
        label={t('account:code.label')}
        value={code}
        error={isServiceError ? undefined : errorMessage}
        onChange={changeCode}
        onSubmitEditing={() => submitCode(code)}
      />
      {isServiceError && <Banner tone="danger" message={errorMessage} />}
      <Button
        label={t('account:code.submit')}
        isBusy={isBusy}
        onPress={() => submitCode(code)}
      />
      <RestartButtons />
    </SignInCard>
  );
};

export default CodeStep;
