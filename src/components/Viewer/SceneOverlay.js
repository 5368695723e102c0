import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme.js';
import { getLevelName, getRoomName } from '../../domain/project/names.js';
import { ChipGroup, LoadingState } from '../Common/index.js';
import Joystick from './Joystick.js';
import OverlayLabel from './OverlayLabel.js';
import TopBar from './TopBar.js';
import { getPointerKind } from './useDesktopInput';

const WalkerLocation = ({ viewer: { controller, building } }) => {
  const { t } = useTranslation();
  const location = useSyncExternalStore(
    controller.subscribe,
    controller.getLocation,
  );
  const { levels } = building;
  const level = levels[location?.levelIndex];
  if (!level) {
    return null;
  }
  const room = level.roomsById.get(location.roomId);
  const names = [
    room ? getRoomName(room, t) : t('viewer:walk.outside'),
    ...(room && levels.length > 1 ? [getLevelName(level, level.index, t)] : []),
  ];
  return (
    <View role="status" aria-live="polite" style={styles.status}>
      <OverlayLabel icon="location">{names.join(' · ')}</OverlayLabel>
      {location.isBlocked && (
        <OverlayLabel>{t('viewer:walk.blocked')}</OverlayLabel>
      )}
    </View>
  );
};

/** Says how to move, until the user has moved in this way. */
const GestureHint = ({ viewer: { controller, view } }) => {
  const { t } = useTranslation();
  const mode = view === 'eyeLevel' ? 'walk' : 'orbit';
  const hasMoved = useSyncExternalStore(controller.subscribe, () =>
    controller.hasMoved(mode),
  );
  return hasMoved ? null : (
    <OverlayLabel variant="caption">
      {t(`viewer:hints.${mode}.${getPointerKind()}`)}
    </OverlayLabel>
  );
};

/** The controls that float over the house. `onLayout` reports the area that the camera frames. */
const SceneOverlay = ({
  viewer,
  lookGestureRef,
  isSnapshotRequested,
  isCompact,
  onLayout,
}) => {
  const { t } = useTranslation();
  const { view, controller } = viewer;
  const { levels } = viewer.building;

  if (!viewer.hasPicture) {
    return (
      <View onLayout={onLayout} style={styles.overlay}>
        <TopBar />
        <LoadingState message={t('viewer:building')} />
      </View>
    );
  }
  return (
    <View onLayout={onLayout} style={styles.overlay}>
      <TopBar onResetView={controller.reset} />
      {view === 'eyeLevel' && <WalkerLocation viewer={viewer} />}
      {view === 'openModel' && levels[viewer.levelIndex].walls.length === 0 && (
        <OverlayLabel>{t('viewer:emptyLevel')}</OverlayLabel>
      )}
      {view === 'overview' &&
        levels.every(level => level.rooms.length === 0) && (
          <OverlayLabel>{t('viewer:noRooms')}</OverlayLabel>
        )}
      {!isCompact &&
        (isSnapshotRequested ? (
          <OverlayLabel icon="camera" variant="strong">
            {t('viewer:snapshots.prompt')}
          </OverlayLabel>
        ) : (
          <GestureHint viewer={viewer} />
        ))}
      {view === 'eyeLevel' && !isCompact && (
        <View style={styles.corner}>
          <Joystick controller={controller} lookGestureRef={lookGestureRef} />
        </View>
      )}
      {view === 'openModel' && levels.length > 1 && (
        <View style={styles.corner}>
          <ChipGroup
            isLabelHidden
            isScrollable
            label={t('viewer:level')}
            options={levels.map(level => ({
              value: level.index,
              label: getLevelName(level, level.index, t),
            }))}
            value={viewer.levelIndex}
            onChange={viewer.setLevelIndex}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  status: {
    maxWidth: '100%',
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.sm,
    maxWidth: '94%',
  },
});

export default SceneOverlay;
