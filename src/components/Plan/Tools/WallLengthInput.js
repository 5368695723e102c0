import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { WALL_LENGTH_RANGE } from '../../../constants/limits.js';
import { isSamePoint } from '../../../domain/geometry/point.js';
import { getNextWallDirection } from '../../../domain/plan/tools/wallTool.js';
import { useForm } from '../../../hooks/useForm.js';
import { isRefusal } from '../../../utils/refusal.js';
import { IconButton } from '../../Common/index.js';
import {
  useEditorContext,
  useEditorState,
  useEditorStore,
} from '../usePlanEditor.js';
import InlineField, { TYPED_INPUT_ID } from './InlineField.js';
import TypedInputRow from './TypedInputRow.js';

const ARROWS = [
  { name: 'left', icon: 'arrow-back', direction: [-1, 0] },
  { name: 'up', icon: 'arrow-up', direction: [0, -1] },
  { name: 'down', icon: 'arrow-down', direction: [0, 1] },
  { name: 'right', icon: 'arrow-forward', direction: [1, 0] },
];

/** Draws a wall of a typed length: along an arrow, or with Enter towards the mouse or the marked arrow. */
const WallLengthInput = () => {
  const { t } = useTranslation();
  const store = useEditorStore();
  const { level } = useEditorContext();
  const toolState = useEditorState(state => state.toolState);
  const arrowDirectionRef = useRef(null);
  const nextDirection = getNextWallDirection(toolState, level);

  const form = useForm({
    fields: { length: { type: 'length', range: WALL_LENGTH_RANGE } },
    onSubmit: ({ length }) => {
      const { preview, submitToTool } = store.getState();
      const direction =
        arrowDirectionRef.current ?? preview?.direction ?? nextDirection;
      const result = submitToTool({ length, direction });
      return isRefusal(result) ? result : form.reset();
    },
  });
  const fieldProps = form.getFieldProps('length');

  const drawTowards = direction => {
    arrowDirectionRef.current = direction;
    form.submit();
  };

  return (
    <TypedInputRow error={fieldProps.error ?? form.submitError}>
      <InlineField
        {...fieldProps}
        id={TYPED_INPUT_ID}
        label={t('plan:fields.length')}
        onSubmitEditing={() => drawTowards(null)}
      />
      {ARROWS.map(({ name, icon, direction }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`plan:drawTowards.${name}`)}
          variant={
            form.isValid && isSamePoint(direction, nextDirection)
              ? 'primary'
              : 'secondary'
          }
          onPress={() => drawTowards(direction)}
        />
      ))}
    </TypedInputRow>
  );
};

export default WallLengthInput;
