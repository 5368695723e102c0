import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { finishPalettes } from '../../constants/sceneTheme.js';
import { FINISH_KINDS } from '../../domain/project/enums.js';
import {
  clearFinish,
  findFinish,
  getFinishColorKey,
  HOUSE_TARGET_ID,
  resolveFinish,
  setFinish,
} from '../../domain/project/finishes.js';
import { getLevelName, getRoomName } from '../../domain/project/names.js';
import { useProject } from '../../hooks/useProject.js';
import { useRunHouseEdit } from '../../hooks/useSubmitEdit.js';
import { AppText, Button, Segments, SelectField } from '../Common/index.js';
import ColorSwatches from './ColorSwatches.js';

const SURFACES = ['facade', 'wall', 'floor', 'ceiling'];

/** Returns the `{ level, room }` pairs that have `surface`. The walls of a veranda are facade. */
const listTargets = ({ levels }, surface) =>
  surface === 'facade'
    ? []
    : levels.flatMap(level =>
        level.rooms
          .filter(room => surface !== 'wall' || !room.isOutdoor)
          .map(room => ({ level, room })),
      );

/** Rooms that share a name are numbered, so that each can be told apart. */
const listTargetOptions = (targets, hasSeveralLevels, t) => {
  const names = targets.map(({ level, room }) =>
    hasSeveralLevels
      ? `${getLevelName(level, level.index, t)} · ${getRoomName(room, t)}`
      : getRoomName(room, t),
  );
  return names.map((name, index) => {
    const number = names
      .slice(0, index + 1)
      .filter(other => other === name).length;
    return {
      value: targets[index].room.id,
      label: number > 1 ? `${name} (${number})` : name,
    };
  });
};

const FinishOptions = ({ viewer }) => {
  const { t } = useTranslation();
  const project = useProject();
  const runEdit = useRunHouseEdit();
  const { building } = viewer;
  const [surface, setSurface] = useState(
    viewer.view === 'overview' ? 'facade' : 'wall',
  );
  const [chosenTargetId, setChosenTargetId] = useState(HOUSE_TARGET_ID);

  const targets = listTargets(building, surface);
  const isRoomChosen = targets.some(({ room }) => room.id === chosenTargetId);
  const targetId = isRoomChosen ? chosenTargetId : HOUSE_TARGET_ID;
  const finish = resolveFinish(project, surface, targetId);
  const colorKey = getFinishColorKey(surface, finish);
  const ownFinishCount = targets.filter(({ room }) =>
    findFinish(project, room.id, surface),
  ).length;

  const selectScope = (nextSurface, nextTargetId) => {
    setSurface(nextSurface);
    setChosenTargetId(nextTargetId);
    viewer.revealSurface(
      nextSurface,
      listTargets(building, nextSurface).find(
        ({ room }) => room.id === nextTargetId,
      ),
    );
  };
  const changeFinish = (kind, color) =>
    runEdit(current => setFinish(current, { targetId, surface, kind, color }));

  return (
    <>
      <Segments
        isTabs
        label={t('viewer:finishes.surface')}
        options={SURFACES.map(value => ({
          value,
          label: t(`viewer:finishes.surfaces.${value}`),
        }))}
        value={surface}
        onChange={value => selectScope(value, chosenTargetId)}
      />
      {targets.length > 0 && (
        <SelectField
          label={t('viewer:finishes.target')}
          options={[
            { value: HOUSE_TARGET_ID, label: t('viewer:finishes.wholeHouse') },
            ...listTargetOptions(targets, building.levels.length > 1, t),
          ]}
          value={targetId}
          onChange={value => selectScope(surface, value)}
        />
      )}
      <Segments
        isLabelHidden
        label={t('viewer:finishes.kind')}
        options={FINISH_KINDS.map(value => ({
          value,
          label: t(`viewer:finishes.kinds.${value}`, { context: surface }),
        }))}
        value={finish.kind}
        onChange={kind => kind !== finish.kind && changeFinish(kind, null)}
      />
      {finish.kind !== 'render' && (
        <ColorSwatches
          colors={finishPalettes[finish.kind]}
          value={colorKey}
          onChange={color =>
            color !== colorKey && changeFinish(finish.kind, color)
          }
        />
      )}
      {isRoomChosen && findFinish(project, targetId, surface) && (
        <Button
          variant="secondary"
          label={t('viewer:finishes.useHouseFinish')}
          onPress={() =>
            runEdit(current => clearFinish(current, { targetId, surface }))
          }
        />
      )}
      {!isRoomChosen && ownFinishCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('viewer:finishes.ownFinishes', { count: ownFinishCount })}
        </AppText>
      )}
    </>
  );
};

export default FinishOptions;
