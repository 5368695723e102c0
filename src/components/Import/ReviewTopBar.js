import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  palette,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../constants/theme.js';
import { scale } from '../../domain/geometry/point.js';
import { createLevelEdit } from '../../domain/plan/edits/document.js';
import { clearLevel } from '../../domain/planImport/draft.js';
import { translateLevel } from '../../domain/planImport/transformLevel.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { Button, IconButton } from '../Common/index.js';
import { useEditorActions, useEditorContext } from '../Plan/usePlanEditor.js';
import ChoiceSheet from './ChoiceSheet.js';
import ReviewGuide from './ReviewGuide.js';
import UnclosedWallsButton from './UnclosedWallsButton.js';
import { usePlanImport } from './usePlanImport.js';

const MOVES = {
  left: { icon: 'arrow-back', direction: [-1, 0] },
  up: { icon: 'arrow-up', direction: [0, -1] },
  down: { icon: 'arrow-down', direction: [0, 1] },
  right: { icon: 'arrow-forward', direction: [1, 0] },
};
const MOVE_DISTANCES = [1, 0.1, 0.01];

/** Moves the whole draft, for when it was not lined up with the right walls below. */
const MoveControls = ({ onDone }) => {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const { runEdit } = useEditorActions();
  const [distanceIndex, setDistanceIndex] = useState(0);
  const distance = MOVE_DISTANCES[distanceIndex];

  return (
    <View style={[styles.group, styles.moveGroup]}>
      <Button
        variant="text"
        label={formatLength(distance)}
        aria-label={t('planImport:review.moveStep', {
          distance: formatLength(distance),
        })}
        onPress={() =>
          setDistanceIndex((distanceIndex + 1) % MOVE_DISTANCES.length)
        }
        style={styles.button}
      />
      {Object.entries(MOVES).map(([name, { icon, direction }]) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`planImport:review.moves.${name}`)}
          onPress={() =>
            runEdit(
              createLevelEdit(level =>
                translateLevel(level, scale(direction, distance)),
              ),
            )
          }
        />
      ))}
      <IconButton
        variant="primary"
        icon="checkmark"
        label={t('common:actions.done')}
        onPress={onDone}
      />
    </View>
  );
};

const ReviewTopBar = () => {
  const { t } = useTranslation();
  const { undoStack, redoStack, goToStep } = usePlanImport();
  const { levelBelow } = useEditorContext();
  const { undo, redo, runEdit, savePendingEdit, setTool } = useEditorActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isMoving, setIsMoving] = useState(false);

  const returnToStep = step => {
    savePendingEdit();
    goToStep(step);
  };

  const choices = [
    levelBelow && {
      icon: 'move-outline',
      title: t('planImport:review.move'),
      subtitle: t('planImport:review.moveHint'),
      onPress: () => setIsMoving(true),
    },
    {
      icon: 'crop-outline',
      title: t('planImport:review.crop'),
      subtitle: t('planImport:review.cropHint'),
      onPress: () => returnToStep('crop'),
    },
    {
      icon: 'pencil-outline',
      title: t('planImport:detection.drawManually'),
      subtitle: t('planImport:review.drawHint'),
      onPress: () => {
        setTool('wall');
        runEdit(createLevelEdit(clearLevel));
      },
    },
  ].filter(Boolean);

  if (isMoving) {
    return <MoveControls onDone={() => setIsMoving(false)} />;
  }
  return (
    <>
      <View style={styles.bar}>
        <View style={[styles.group, styles.scaleGroup]}>
          <Button
            variant="text"
            label={t('planImport:review.setScale')}
            onPress={() => returnToStep('scale')}
            style={styles.button}
          />
        </View>
        <View style={styles.group}>
          <IconButton
            icon="arrow-undo-outline"
            label={t('common:actions.undo')}
            disabled={undoStack.length === 0}
            onPress={undo}
          />
          <IconButton
            icon="arrow-redo-outline"
            label={t('common:actions.redo')}
            disabled={redoStack.length === 0}
            onPress={redo}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('planImport:review.adjust')}
            onPress={() => setIsMenuOpen(true)}
          />
        </View>
        {isMenuOpen && (
          <ChoiceSheet
            title={t('planImport:review.adjust')}
            choices={choices}
            onClose={() => setIsMenuOpen(false)}
          >
            <ReviewGuide />
          </ChoiceSheet>
        )}
      </View>
      <UnclosedWallsButton />
    </>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  group: {
    ...shadows.bar,
    flexDirection: 'row',
    borderRadius: radii.round,
    backgroundColor: palette.surface,
  },
  scaleGroup: { flexShrink: 1 },
  moveGroup: { alignSelf: 'center', margin: spacing.sm },
  button: { flexShrink: 1, minHeight: sizes.touchTarget },
});

export default ReviewTopBar;
