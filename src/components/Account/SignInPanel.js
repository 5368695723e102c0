import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { sizes, spacing } from '../../constants/theme.js';
import { useAccountStore } from '../../hooks/useAppContext.js';
import { AppText } from '../Common/index.js';
import AccountActions from './AccountActions.js';
import CodeStep from './CodeStep.js';
import EmailStep from './EmailStep.js';
import LockoutStep from './LockoutStep.js';
import PageLinks from './PageLinks.js';

const SignInPanel = () => {
  const { t } = useTranslation();
  const { account, signIn } = useAccountStore();
  // Held here, so that a mistyped address can be corrected after the code step.
  const [email, setEmail] = useState(signIn?.email ?? account?.email ?? '');

  return (
    <View style={styles.column}>
      {!signIn && <EmailStep email={email} onChangeEmail={setEmail} />}
      {signIn &&
        (signIn.lockedUntil ? (
          <LockoutStep />
        ) : (
          <CodeStep key={signIn.resendAt} />
        ))}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('account:signIn.optional')}
      </AppText>
      <PageLinks />
      {account && <AccountActions />}
    </View>
  );
};

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    alignSelf: 'center',
    gap: spacing.md,
  },
});

export default SignInPanel;
