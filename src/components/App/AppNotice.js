import { useEffect, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenProjectStore, useServices } from '../../hooks/useAppContext.js';
import { useDescribeError } from '../../hooks/useDescribeError.js';
import { flushAfterPaintTasks } from '../../utils/afterPaint.js';
import Banner from '../Common/Banner.js';

/** The strip under every screen that reports a failed save, or a waiting update of the web app. */
const AppNotice = () => {
  const { t } = useTranslation();
  const { appUpdates } = useServices();
  const saveError = useOpenProjectStore(state => state.saveError);
  const flushSaves = useOpenProjectStore(state => state.flushSaves);
  const describeError = useDescribeError();
  const insets = useSafeAreaInsets();
  const [isUpdateWaiting, setIsUpdateWaiting] = useState(false);
  const style = [styles.strip, { paddingBottom: insets.bottom }];

  useEffect(() => {
    appUpdates?.waitForUpdate().then(() => setIsUpdateWaiting(true));
  }, [appUpdates]);

  // The system may end a background app, and the user may have freed space while away.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      flushAfterPaintTasks();
      flushSaves();
    });
    return () => subscription.remove();
  }, [flushSaves]);

  const installUpdate = async () => {
    if (await flushSaves()) {
      appUpdates.installUpdate();
    }
  };

  if (saveError) {
    return (
      <Banner
        tone="danger"
        message={t('common:saveFailed', { cause: describeError(saveError) })}
        actionLabel={t('common:actions.retry')}
        onAction={flushSaves}
        style={style}
      />
    );
  }
  return isUpdateWaiting ? (
    <Banner
      tone="info"
      message={t('common:update.message')}
      actionLabel={t('common:update.action')}
      onAction={installUpdate}
      style={style}
    />
  ) : null;
};

const styles = StyleSheet.create({
  strip: { borderRadius: 0 },
});

export default AppNotice;
