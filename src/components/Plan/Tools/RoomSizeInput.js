import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ROOM_SIZE_RANGE } from '../../../domain/plan/ranges.js';
import { getTypedRoomState } from '../../../domain/plan/tools/roomTool.js';
import { useForm } from '../../../hooks/useForm.js';
import { Button } from '../../Common/index.js';
import {
  useEditorContext,
  useEditorState,
  useEditorStore,
} from '../usePlanEditor.js';
import InlineField, { TYPED_INPUT_ID } from './InlineField.js';
import TypedInputRow from './TypedInputRow.js';

const SIZE_FIELD = { type: 'length', range: ROOM_SIZE_RANGE };

const isPlacingRoom = state => state.toolState.phase === 'placing';

/** Once both sizes are typed, a tap on the plan places the room. The button places it with no tap. */
const RoomSizeInput = () => {
  const { t } = useTranslation();
  const store = useEditorStore();
  const isPlacing = useEditorState(isPlacingRoom);
  const { level, levelBelow } = useEditorContext();
  const isFirstRoom = level.walls.length === 0 && !levelBelow;
  const depthInputRef = useRef(null);
  const form = useForm({
    fields: { width: SIZE_FIELD, depth: SIZE_FIELD },
    onSubmit: values =>
      store.getState().submitToTool({ sizes: [values.width, values.depth] }),
  });
  const { width, depth } = form.values;
  const widthProps = form.getFieldProps('width');
  const depthProps = form.getFieldProps('depth');

  useEffect(() => {
    const sizes = width && depth ? [width, depth] : null;
    if (sizes || isPlacingRoom(store.getState())) {
      store.getState().setToolState(getTypedRoomState(sizes));
    }
  }, [store, width, depth]);

  const clearUsedSizes = useEffectEvent(() => form.isValid && form.reset());
  useEffect(() => {
    if (!isPlacing) {
      clearUsedSizes();
    }
  }, [isPlacing]);

  return (
    <TypedInputRow
      error={widthProps.error ?? depthProps.error ?? form.submitError}
    >
      <InlineField
        {...widthProps}
        id={TYPED_INPUT_ID}
        label={t('plan:fields.width')}
        aria-label={t('plan:newRoom.width')}
        onSubmitEditing={() => depthInputRef.current.focus()}
      />
      <InlineField
        {...depthProps}
        ref={depthInputRef}
        label={t('plan:fields.depth')}
        aria-label={t('plan:newRoom.depth')}
        enterKeyHint="done"
        blurOnSubmit
        onSubmitEditing={isFirstRoom ? form.submit : undefined}
      />
      <Button
        label={t('common:actions.add')}
        aria-label={t('plan:newRoom.add')}
        variant={isPlacing ? 'primary' : 'secondary'}
        onPress={form.submit}
      />
    </TypedInputRow>
  );
};

export default RoomSizeInput;
