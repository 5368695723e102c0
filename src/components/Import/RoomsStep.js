import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '../../constants/limits.js';
import { spacing } from '../../constants/theme.js';
import { buildDraftLevel } from '../../domain/planImport/draft.js';
import {
  listRoomsInReadingOrder,
  numberRooms,
  updateDraftRoom,
} from '../../domain/planImport/nameRooms.js';
import { ROOM_TYPES } from '../../domain/project/enums.js';
import { getRoomName } from '../../domain/project/names.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useProject } from '../../hooks/useProject.js';
import {
  AppText,
  Button,
  ButtonRow,
  ChipGroup,
  IconButton,
  ListRow,
  MessageState,
  RowGroup,
  TextField,
} from '../Common/index.js';
import { createOptions } from '../Plan/sizeFields.js';
import RoomsCanvas from './RoomsCanvas.js';
import StepLayout from './StepLayout.js';
import { usePlanImport } from './usePlanImport.js';

const RoomPrompt = ({ level }) => {
  const { t } = useTranslation();
  const { formatArea } = useFormatter();
  const isWide = useIsWide();
  const { goToStep, updateJob } = usePlanImport();
  const [roomIndex, setRoomIndex] = useState(0);
  const rooms = listRoomsInReadingOrder(level);
  const room = rooms[roomIndex];
  const isLastRoom = roomIndex === rooms.length - 1;

  const changeRoom = changes =>
    updateJob(job => updateDraftRoom(job, room.id, changes));
  const goForward = () =>
    isLastRoom ? goToStep('details') : setRoomIndex(roomIndex + 1);

  return (
    <StepLayout
      canvas={
        <RoomsCanvas
          level={level}
          selectedRoom={room}
          onSelect={selected => setRoomIndex(rooms.indexOf(selected))}
        />
      }
      footer={
        <ButtonRow>
          {!isLastRoom && (
            <Button
              variant="secondary"
              label={t('planImport:rooms.acceptRest')}
              onPress={() => goToStep('details')}
            />
          )}
          <Button
            label={t(
              isLastRoom ? 'common:actions.continue' : 'planImport:rooms.next',
            )}
            onPress={goForward}
          />
        </ButtonRow>
      }
    >
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText role="heading" aria-level={2} variant="subheading">
            {t('planImport:rooms.type')}
          </AppText>
          <AppText aria-live="polite" variant="caption" color="textSecondary">
            {t('planImport:rooms.position', {
              number: roomIndex + 1,
              total: rooms.length,
            })}{' '}
            · {formatArea(room.area)}
          </AppText>
        </View>
        <IconButton
          variant="secondary"
          icon="chevron-back"
          label={t('planImport:rooms.previous')}
          disabled={roomIndex === 0}
          onPress={() => setRoomIndex(roomIndex - 1)}
        />
      </View>
      <ChipGroup
        isLabelHidden
        label={t('planImport:rooms.type')}
        options={createOptions(ROOM_TYPES, 'common:roomTypes', t)}
        value={room.type}
        onChange={type => changeRoom({ type })}
      />
      <TextField
        label={t('planImport:rooms.name')}
        placeholder={getRoomName({ ...room, name: '' }, t)}
        value={room.name}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="next"
        blurOnSubmit={false}
        onChangeText={name => changeRoom({ name })}
        onSubmitEditing={goForward}
      />
      {isWide && (
        <View style={styles.list}>
          <RowGroup
            title={t('planImport:review.rooms', { count: rooms.length })}
          >
            {rooms.map((listedRoom, index) => (
              <ListRow
                key={listedRoom.id}
                icon={
                  index === roomIndex ? 'radio-button-on' : 'radio-button-off'
                }
                title={getRoomName(listedRoom, t)}
                trailing={
                  <AppText color="textSecondary">
                    {formatArea(listedRoom.area)}
                  </AppText>
                }
                onPress={() => setRoomIndex(index)}
              />
            ))}
          </RowGroup>
        </View>
      )}
    </StepLayout>
  );
};

const RoomsStep = () => {
  const { t } = useTranslation();
  const project = useProject();
  const { job, goToStep } = usePlanImport();
  const level = useMemo(
    () => buildDraftLevel(project, numberRooms(project, job.draft.level)),
    [project, job.draft.level],
  );

  return level.rooms.length > 0 ? (
    <RoomPrompt level={level} />
  ) : (
    <MessageState
      icon="scan-outline"
      title={t('planImport:rooms.empty.title')}
      message={t('planImport:rooms.empty.message')}
    >
      <Button
        label={t('planImport:rooms.empty.action')}
        onPress={() => goToStep('review')}
      />
      <Button
        variant="secondary"
        label={t('common:actions.continue')}
        onPress={() => goToStep('details')}
      />
    </MessageState>
  );
};

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  list: { marginTop: spacing.md },
});

export default RoomsStep;
