import { useState } from 'react';

import { numberQuickRooms } from '../../domain/estimate/index.js';
import { getRoomName } from '../../domain/project/names.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { ListRow, RowGroup } from '../Common/index.js';
import Figure from '../Estimate/Figure.js';
import RoomSheet from './RoomSheet.js';

const ROOM_ICONS = {
  living: 'tv-outline',
  bedroom: 'bed-outline',
  kitchen: 'restaurant-outline',
  bath: 'water-outline',
  wc: 'male-female-outline',
  corridor: 'walk-outline',
  other: 'cube-outline',
};

const RoomList = () => {
  const { project, t, formatter } = useEstimate();
  const [editedRoomId, setEditedRoomId] = useState(null);
  const editedRoom = project.quickRooms.find(room => room.id === editedRoomId);
  return (
    <>
      <RowGroup title={t('estimate:quick.rooms')}>
        {numberQuickRooms(project.quickRooms).map(room => (
          <ListRow
            key={room.id}
            icon={ROOM_ICONS[room.type]}
            title={getRoomName(room, t)}
            subtitle={t(`common:finishLevels.${room.finishLevel}`)}
            trailing={
              <Figure color="brand">{formatter.formatArea(room.area)}</Figure>
            }
            onPress={() => setEditedRoomId(room.id)}
          />
        ))}
      </RowGroup>
      {editedRoom && (
        <RoomSheet room={editedRoom} onClose={() => setEditedRoomId(null)} />
      )}
    </>
  );
};

export default RoomList;
