import { useTranslation } from 'react-i18next';

import { useAccountStore } from '../../hooks/useAppContext.js';
import { Banner } from '../Common/index.js';
import RestartButtons from './RestartButtons.js';
import SignInCard from './SignInCard.js';
import { useCountdown } from './useCountdown.js';

const LockoutStep = () => {
  const { t } = useTranslation();
  const { email, lockedUntil } = useAccountStore(state => state.signIn);
  const timeLeft = useCountdown(lockedUntil);
  const isLocked = timeLeft !== null;

  return (
    <SignInCard
      icon={isLocked ? 'lock-closed-outline' : 'lock-open-outline'}
      title={t('account:lockout.title')}
      message={
        isLocked
          ? t('account:lockout.message', { email })
          : t('account:lockout.ended')
      }
    >
      {isLocked && (
        <Banner
          icon="time-outline"
          message={t('account:lockout.countdown', { time: timeLeft })}
        />
      )}
      <RestartButtons canResend={!isLocked} />
    </SignInCard>
  );
};

export default LockoutStep;
