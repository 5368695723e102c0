import { useTranslation } from 'react-i18next';

import { findRoomAt } from '../../../domain/building/index.js';
import { getFurnitureName } from '../../../domain/furniture/index.js';
import { indexById } from '../../../domain/geometry/collections.js';
import { getMidpoint } from '../../../domain/geometry/point.js';
import { getStartSideName } from '../../../domain/plan/wallGeometry.js';
import { Chip } from '../../Common/index.js';
import { useEditorActions, useEditorContext } from '../usePlanEditor.js';
import ChipRow from './ChipRow.js';

/** Selects a room's walls, openings, stairs and furniture by name, for those who cannot point at them. */
const RoomContents = ({ room }) => {
  const { t } = useTranslation();
  const { level, furniture } = useEditorContext();
  const { select } = useEditorActions();

  const items = [
    ...room.edges.map(({ wallId, start, end, normal }) => ({
      type: 'wall',
      id: wallId,
      point: getMidpoint(start, end),
      label: t(`plan:room.walls.${getStartSideName(normal)}`),
    })),
    ...room.openings.map(({ id, type }) => ({
      type: 'opening',
      id,
      label: t(`common:openingTypes.${type}`),
    })),
    ...level.stairs
      .filter(({ center }) => findRoomAt(level, center) === room)
      .map(({ id }) => ({ type: 'stair', id, label: t('plan:tools.stair') })),
    ...furniture
      .filter(({ roomId }) => roomId === room.id)
      .map(piece => ({
        type: 'furniture',
        id: piece.id,
        label: getFurnitureName(piece, t),
      })),
  ];

  return (
    <ChipRow label={t('plan:room.contents')}>
      {Array.from(indexById(items).values(), ({ label, ...selection }) => (
        <Chip
          key={selection.id}
          label={label}
          onPress={() => select(selection)}
        />
      ))}
    </ChipRow>
  );
};

export default RoomContents;
