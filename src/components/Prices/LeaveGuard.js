import { useEffect, useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../Common/index.js';

/** Asks before a screen with typed text is left, and leaves it once `isDone`. */
const LeaveGuard = ({ isDirty, isDone }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !isDone, ({ data }) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [isDone, navigation]);

  return (
    blockedAction && (
      <Dialog
        isDestructive
        title={t('common:discard.title')}
        message={t('common:discard.message')}
        cancelLabel={t('common:actions.keepEditing')}
        confirmLabel={t('common:actions.discard')}
        onCancel={() => setBlockedAction(null)}
        onConfirm={() => navigation.dispatch(blockedAction)}
      />
    )
  );
};

export default LeaveGuard;
