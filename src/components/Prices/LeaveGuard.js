import { useEffect, useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { DiscardDialog } from '../Common/index.js';

/** Asks before a screen with typed text is left, and leaves it once `isDone`. */
const LeaveGuard = ({ isDirty, isDone }) => {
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
      <DiscardDialog
        onCancel={() => setBlockedAction(null)}
        onConfirm={() => navigation.dispatch(blockedAction)}
      />
    )
  );
};

export default LeaveGuard;
