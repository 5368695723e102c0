import { useTranslation } from 'react-i18next';

import { getRoomName } from '../../../domain/project/names.js';
import { useDeferredRows } from '../../../hooks/useDeferredRows.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { AppText, ListRow, RowGroup } from '../../Common/index.js';
import { useEditorActions, useEditorContext } from '../usePlanEditor.js';

// Keeps a plan at the wall limit, with its hundreds of rooms, from rendering a row for each.
const MAX_ROW_COUNT = 60;

/** The open level's rooms, largest first. Pressing one selects it. */
const RoomList = ({ onSelect }) => {
  const { t } = useTranslation();
  const { formatArea } = useFormatter();
  const { level } = useEditorContext();
  const { select } = useEditorActions();
  const rooms = [...level.rooms, ...level.courtyards].sort(
    (a, b) => b.area - a.area,
  );
  const shownRooms = useDeferredRows(rooms.slice(0, MAX_ROW_COUNT));

  const selectRoom = ({ id }) => {
    onSelect?.();
    select({ type: 'room', id });
  };

  return (
    rooms.length > 0 && (
      <RowGroup title={t('plan:levels.rooms', { count: rooms.length })}>
        {shownRooms.map(room => (
          <ListRow
            key={room.id}
            title={getRoomName(room, t)}
            trailing={
              <AppText color="textSecondary">{formatArea(room.area)}</AppText>
            }
            onPress={() => selectRoom(room)}
          />
        ))}
      </RowGroup>
    )
  );
};

export default RoomList;
