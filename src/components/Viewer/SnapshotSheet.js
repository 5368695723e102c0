import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { palette, spacing } from '../../constants/theme.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useMediaUri } from '../../hooks/useMediaUri.js';
import { useProject } from '../../hooks/useProject.js';
import {
  AppText,
  Button,
  Card,
  Dialog,
  IconButton,
  Sheet,
} from '../Common/index.js';
import OverlayLabel from './OverlayLabel.js';

const SnapshotCard = ({ snapshot, number, onDelete }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const uri = useMediaUri(snapshot.mediaId);
  const hasDate = !Number.isNaN(Date.parse(snapshot.createdAt));

  return (
    <Card
      isFlush
      style={[styles.card, { aspectRatio: snapshot.width / snapshot.height }]}
    >
      {uri ? (
        <Image
          accessible
          accessibilityLabel={t('viewer:snapshots.name', { number })}
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <AppText color="textSecondary" align="center">
          {t('viewer:snapshots.notOnDevice')}
        </AppText>
      )}
      {hasDate && (
        <View style={styles.date}>
          <OverlayLabel>{formatDateTime(snapshot.createdAt)}</OverlayLabel>
        </View>
      )}
      <IconButton
        variant="overlay"
        icon="trash-outline"
        label={t('viewer:snapshots.delete', { number })}
        onPress={onDelete}
        style={styles.deleteButton}
      />
    </Card>
  );
};

const SnapshotSheet = ({ canTake, onTake, onDelete, onClose }) => {
  const { t } = useTranslation();
  const { snapshots } = useProject();
  const [pendingDeletionId, setPendingDeletionId] = useState(null);
  const isEmpty = snapshots.length === 0;

  const confirmDeletion = () => {
    onDelete(pendingDeletionId);
    setPendingDeletionId(null);
  };

  return (
    <Sheet
      title={t('viewer:snapshots.title')}
      footer={
        isEmpty && (
          <Button
            icon="camera-outline"
            label={t('viewer:snapshots.takeFirst')}
            disabled={!canTake}
            onPress={onTake}
          />
        )
      }
      onClose={onClose}
    >
      <AppText color="textSecondary">
        {t(isEmpty ? 'viewer:snapshots.empty' : 'viewer:snapshots.purpose')}
      </AppText>
      {snapshots
        .map((snapshot, index) => (
          <SnapshotCard
            key={snapshot.id}
            snapshot={snapshot}
            number={index + 1}
            onDelete={() => setPendingDeletionId(snapshot.id)}
          />
        ))
        .reverse()}
      {pendingDeletionId && (
        <Dialog
          isDestructive
          title={t('viewer:snapshots.confirmDelete.title')}
          message={t('viewer:snapshots.confirmDelete.message')}
          confirmLabel={t('common:actions.delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setPendingDeletionId(null)}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  card: {
    width: '100%',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: palette.surfaceMuted,
  },
  date: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  deleteButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});

export default SnapshotSheet;
