import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WALL_LENGTH_RANGE } from '../../../constants/limits.js';
import { getWallMasonry } from '../../../domain/building/index.js';
import {
  addItems,
  createLevelEdit,
} from '../../../domain/plan/edits/document.js';
import { createCenteredOpening } from '../../../domain/plan/edits/openings.js';
import {
  splitWall,
  suggestSplitOffset,
  updateWall,
} from '../../../domain/plan/edits/walls.js';
import { getStartSideName } from '../../../domain/plan/wallGeometry.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { isRefusal } from '../../../utils/refusal.js';
import { Chip, SectionTitle, SelectField } from '../../Common/index.js';
import PlanFields from '../PlanFields.js';
import LengthSheet from '../LengthSheet.js';
import {
  createCoordinateFields,
  createLengthField,
  createMaterialOptions,
  createWallFields,
} from '../sizeFields.js';
import { useEditorActions, useEditorContext } from '../usePlanEditor.js';
import ChipRow from './ChipRow.js';
import PanelFrame from './PanelFrame.js';
import { usePanelForm } from './usePanelForm.js';

const WallPanel = ({ element: wall }) => {
  const { t } = useTranslation();
  const { formatArea, formatLength } = useFormatter();
  const { level, selection, settings } = useEditorContext();
  const { runEdit, select } = useEditorActions();
  const [isSplitting, setIsSplitting] = useState(false);
  const { id, x1, y1, x2, y2, clearStart, isOpen } = wall;

  const form = usePanelForm(
    {
      length: createLengthField(wall.clearLength, WALL_LENGTH_RANGE),
      ...createWallFields(wall),
      ...createCoordinateFields({ x1, y1, x2, y2 }),
    },
    changes => createLevelEdit(source => updateWall(source, id, changes)),
  );

  const addOpening = settingName => {
    const opening = createCenteredOpening(level, wall, settings[settingName]);
    const result = runEdit(
      createLevelEdit(source => addItems(source, 'openings', [opening])),
    );
    if (!isRefusal(result)) {
      select({ type: 'opening', id: opening.id });
    }
  };

  // The masonry is longer than the Length field by its share of the corners.
  const describeMasonry = () => {
    const { netLength, netArea } = getWallMasonry(level, wall);
    return t('plan:wall.summary', {
      length: formatLength(netLength),
      area: formatArea(netArea),
    });
  };

  const solidKind = wall.isExternal ? 'outer' : 'inner';
  return (
    <PanelFrame
      form={form}
      title={t(`plan:wall.${isOpen ? 'open' : solidKind}`)}
      summary={isOpen ? t('plan:wall.openSummary') : describeMasonry()}
    >
      <PlanFields
        form={form}
        names={isOpen ? ['length'] : ['length', 'thickness', 'height']}
      />
      <ChipRow>
        <Chip
          icon="cut-outline"
          label={t('plan:wall.split')}
          onPress={() => setIsSplitting(true)}
        />
        {!isOpen &&
          ['door', 'window'].map(name => (
            <Chip
              key={name}
              icon="add"
              label={t(`common:openingTypes.${settings[name].type}`)}
              aria-label={t(`plan:wall.add.${settings[name].type}`)}
              onPress={() => addOpening(name)}
            />
          ))}
      </ChipRow>
      <SelectField
        label={t('plan:fields.material')}
        options={createMaterialOptions(t)}
        value={wall.material}
        onChange={material => form.applyChanges({ material })}
      />
      <SectionTitle>{t('plan:wall.centreLine')}</SectionTitle>
      <PlanFields form={form} names={['x1', 'y1']} />
      <PlanFields form={form} names={['x2', 'y2']} />
      {isSplitting && (
        <LengthSheet
          title={t('plan:wall.splitTitle')}
          label={t(`plan:distanceFrom.${getStartSideName(wall.direction)}`)}
          submitLabel={t('plan:wall.splitTitle')}
          length={suggestSplitOffset(wall, selection.point) - clearStart}
          editLevel={(source, length) =>
            splitWall(source, id, clearStart + length)
          }
          onClose={() => setIsSplitting(false)}
        />
      )}
    </PanelFrame>
  );
};

export default WallPanel;
