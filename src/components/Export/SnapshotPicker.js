import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  opacities,
  palette,
  radii,
  sizes,
  spacing,
} from '../../constants/theme.js';
import { isSnapshotOutdated } from '../../domain/scene/snapshots.js';
import { useExportSettings } from '../../hooks/useExportSettings.js';
import { useMediaUri } from '../../hooks/useMediaUri.js';
import { useProject } from '../../hooks/useProject.js';
import { CheckboxRow, Icon, Touchable } from '../Common/index.js';

const SnapshotOption = ({ snapshot, label, value, onChange }) => {
  const uri = useMediaUri(snapshot.mediaId);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.tile, value && styles.selected]}
    >
      {uri ? (
        <Image
          aria-hidden
          source={{ uri }}
          style={[styles.image, !value && styles.excluded]}
        />
      ) : (
        <Icon name="cloud-offline-outline" color="textHint" />
      )}
      {value && (
        <View style={styles.checkmark}>
          <Icon name="checkmark" size={sizes.iconSmall} color="textInverse" />
        </View>
      )}
    </Touchable>
  );
};

const SnapshotPicker = ({ snapshots, onTakeSnapshot }) => {
  const { t } = useTranslation();
  const { getInclusionProps } = useExportSettings();
  const project = useProject();
  const outdatedCount = snapshots.filter(snapshot =>
    isSnapshotOutdated(project, snapshot),
  ).length;
  const getSnapshotProps = selection =>
    getInclusionProps(
      'excludedSnapshotIds',
      selection.map(({ id }) => id),
    );

  return (
    <>
      <CheckboxRow
        title={t('documents:screen.snapshots')}
        subtitle={
          outdatedCount > 0
            ? t('documents:screen.outdatedSnapshots', { count: outdatedCount })
            : undefined
        }
        {...getSnapshotProps(snapshots)}
      />
      <ScrollView horizontal contentContainerStyle={styles.strip}>
        {snapshots.map((snapshot, index) => (
          <SnapshotOption
            key={snapshot.id}
            snapshot={snapshot}
            label={t('documents:screen.snapshot', { number: index + 1 })}
            {...getSnapshotProps([snapshot])}
          />
        ))}
        <Touchable
          aria-label={t('documents:screen.takeSnapshot')}
          onPress={onTakeSnapshot}
          style={styles.tile}
        >
          <Icon name="camera-outline" color="brandOnTint" />
        </Touchable>
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  strip: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  tile: {
    width: sizes.iconHero,
    height: sizes.iconHero,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: sizes.borderStrong,
    borderColor: palette.brandTrack,
    borderRadius: radii.sm,
    backgroundColor: palette.brandTrack,
  },
  selected: { borderColor: palette.brand },
  image: { width: '100%', height: '100%' },
  excluded: { opacity: opacities.disabled },
  checkmark: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: spacing.xxs,
    borderBottomLeftRadius: radii.xs,
    backgroundColor: palette.brand,
  },
});

export default SnapshotPicker;
