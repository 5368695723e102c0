import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { sizes, spacing } from '../../constants/theme.js';
import {
  useAccountStore,
  useProjectsStore,
  useStores,
} from '../../hooks/useAppContext.js';
import { useToast } from '../../hooks/useToast.js';
import Banner from '../Common/Banner.js';
import { getProjectRouteName } from '../Projects/getProjectRouteName.js';

/** Announces each new conflict copy, also over an editor whose project has just been replaced. */
const useConflictToasts = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { projects } = useStores();
  const { showToast } = useToast();

  useEffect(
    () =>
      projects.subscribe(({ rows }, { rows: previousRows }) => {
        const newCopy = rows.find(
          row =>
            row.isConflictCopy && !previousRows.some(({ id }) => id === row.id),
        );
        if (newCopy) {
          showToast({
            tone: 'danger',
            message: t('account:notices.conflictCopy', {
              name: newCopy.summary.name,
            }),
            actionLabel: t('account:notices.openCopy'),
            onAction: () =>
              navigation.push(getProjectRouteName(newCopy.summary), {
                projectId: newCopy.id,
              }),
          });
        }
      }),
    [navigation, projects, showToast, t],
  );
};

const useBannerProps = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useAccountStore(state => state.account?.userId);
  const isExpired = useAccountStore(state => state.status === 'expired');
  const hasProblems = useAccountStore(state => state.sync.problems.length > 0);
  const hasConflict = useProjectsStore(state =>
    state.rows.some(
      row => row.syncState === 'conflict' && row.ownerId === userId,
    ),
  );
  const onAction = () => navigation.navigate('Account');

  if (isExpired) {
    return {
      message: t('account:notices.expired'),
      actionLabel: t('account:code.submit'),
      onAction,
    };
  }
  if (hasProblems) {
    return {
      message: t('account:notices.problems'),
      actionLabel: t('account:notices.details'),
      onAction,
    };
  }
  return hasConflict ? { message: t('account:notices.conflict') } : null;
};

/** The banner above the projects list when sync needs the user. */
const SyncNotice = () => {
  useConflictToasts();
  const bannerProps = useBannerProps();
  return (
    bannerProps && (
      <View style={styles.column}>
        <Banner {...bannerProps} />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.wideContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});

export default SyncNotice;
