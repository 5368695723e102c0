import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createLevelEdit,
  updateItem,
} from '../../../domain/plan/edits/document.js';
import { isStairSteep } from '../../../domain/plan/edits/stairs.js';
import {
  ROTATION_RANGE,
  STAIR_LENGTH_RANGE,
  STAIR_WIDTH_RANGE,
  STEP_COUNT_RANGE,
} from '../../../domain/plan/ranges.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { Banner, Chip } from '../../Common/index.js';
import PlanFields from '../PlanFields.js';
import AddLevelSheet from '../Levels/AddLevelSheet.js';
import { createCoordinateFields, createLengthField } from '../sizeFields.js';
import { useEditorActions } from '../usePlanEditor.js';
import ChipRow from './ChipRow.js';
import PanelFrame from './PanelFrame.js';
import { usePanelForm } from './usePanelForm.js';

const MissingLevelBanner = () => {
  const { t } = useTranslation();
  const { savePendingEdit } = useEditorActions();
  const [isAdding, setIsAdding] = useState(false);

  const openSheet = () => {
    savePendingEdit();
    setIsAdding(true);
  };

  return (
    <>
      <Banner
        message={t('plan:stair.noLevelAbove')}
        actionLabel={t('common:actions.add')}
        onAction={openSheet}
      />
      {isAdding && <AddLevelSheet onClose={() => setIsAdding(false)} />}
    </>
  );
};

const StairPanel = ({ element: stair }) => {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const { id, x, y, rotation } = stair;

  const form = usePanelForm(
    {
      width: createLengthField(stair.width, STAIR_WIDTH_RANGE),
      length: createLengthField(stair.length, STAIR_LENGTH_RANGE),
      steps: {
        type: 'number',
        value: stair.steps,
        range: STEP_COUNT_RANGE,
        isInteger: true,
      },
      rotation: { type: 'number', value: rotation, range: ROTATION_RANGE },
      ...createCoordinateFields({ x, y }),
    },
    changes =>
      createLevelEdit(source => updateItem(source, 'stairs', id, changes)),
  );
  const turnBy = degrees =>
    form.applyChanges({ rotation: (rotation + degrees) % 360 });

  return (
    <PanelFrame
      form={form}
      title={t('plan:tools.stair')}
      summary={t('plan:stair.summary', {
        rise: formatLength(stair.rise),
        going: formatLength(stair.going),
      })}
    >
      <PlanFields form={form} names={['width', 'length', 'steps']} />
      <ChipRow>
        <Chip
          icon="refresh"
          label={t('plan:turn')}
          onPress={() => turnBy(90)}
        />
        <Chip
          icon="swap-vertical"
          label={t('plan:stair.reverse')}
          onPress={() => turnBy(180)}
        />
      </ChipRow>
      {isStairSteep(stair) && <Banner message={t('plan:stair.steep')} />}
      {!stair.toLevelId && <MissingLevelBanner />}
      <PlanFields form={form} names={['x', 'y', 'rotation']} />
    </PanelFrame>
  );
};

export default StairPanel;
