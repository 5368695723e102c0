import { useTranslation } from 'react-i18next';

import { createLevelEdit } from '../../../domain/plan/edits/document.js';
import {
  getClearOffset,
  getOpeningTypeFields,
  updateOpening,
} from '../../../domain/plan/edits/openings.js';
import { getStartSideName } from '../../../domain/plan/wallGeometry.js';
import { OPENING_TYPES } from '../../../domain/project/enums.js';
import { getRoomName } from '../../../domain/project/names.js';
import { Banner, Chip, Segments } from '../../Common/index.js';
import PlanFields from '../PlanFields.js';
import {
  createLengthField,
  createOpeningFields,
  createOptions,
} from '../sizeFields.js';
import { useEditorContext } from '../usePlanEditor.js';
import ChipRow from './ChipRow.js';
import PanelFrame from './PanelFrame.js';
import { usePanelForm } from './usePanelForm.js';

const OpeningPanel = ({ element: opening }) => {
  const { t } = useTranslation();
  const { level } = useEditorContext();
  const { id, type, hinge, swingSide } = opening;
  const wall = level.wallsById.get(opening.wallId);

  const form = usePanelForm(
    {
      ...createOpeningFields(opening),
      clearOffset: createLengthField(getClearOffset(wall, opening)),
    },
    changes => createLevelEdit(source => updateOpening(source, id, changes)),
  );

  const getSideName = roomId =>
    roomId
      ? getRoomName(level.roomsById.get(roomId), t)
      : t('plan:opening.outside');

  return (
    <PanelFrame
      form={form}
      title={t(`common:openingTypes.${type}`)}
      summary={[opening.frontRoomId, opening.backRoomId]
        .map(getSideName)
        .join(' · ')}
    >
      {opening.problem && (
        <Banner tone="danger" message={t('plan:opening.doesNotFit')} />
      )}
      <PlanFields
        form={form}
        names={['width', 'height', 'clearOffset']}
        labels={{
          clearOffset: t(
            `plan:distanceFrom.${getStartSideName(opening.direction)}`,
          ),
        }}
      />
      {type === 'door' && (
        <ChipRow>
          <Chip
            icon="swap-horizontal"
            label={t('plan:opening.flipHinge')}
            onPress={() =>
              form.applyChanges({ hinge: hinge === 'end' ? 'start' : 'end' })
            }
          />
          <Chip
            icon="swap-vertical"
            label={t('plan:opening.flipSide')}
            onPress={() => form.applyChanges({ swingSide: -swingSide })}
          />
        </ChipRow>
      )}
      {type === 'window' && <PlanFields form={form} names={['sillHeight']} />}
      <Segments
        isLabelHidden
        label={t('plan:fields.type')}
        options={createOptions(OPENING_TYPES, 'common:openingTypes', t)}
        value={type}
        onChange={newType =>
          form.applyChanges(getOpeningTypeFields(opening, newType))
        }
      />
      {type !== 'window' && (
        <PlanFields
          form={form}
          names={['sillHeight']}
          labels={{ sillHeight: t('plan:opening.threshold') }}
        />
      )}
    </PanelFrame>
  );
};

export default OpeningPanel;
