import { useTranslation } from 'react-i18next';

import {
  FURNITURE_MODELS,
  getFurnitureName,
  moveFurniture,
  turnFurniture,
} from '../../../domain/furniture/index.js';
import { chainEdits } from '../../../domain/plan/edits/document.js';
import { ROTATION_RANGE } from '../../../domain/plan/ranges.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { Chip } from '../../Common/index.js';
import PlanFields from '../PlanFields.js';
import { createCoordinateFields } from '../sizeFields.js';
import ChipRow from './ChipRow.js';
import PanelFrame from './PanelFrame.js';
import { usePanelForm } from './usePanelForm.js';

const updatePiece = (project, piece, changes) => {
  const { x, y, rotation } = { ...piece, ...changes };
  return chainEdits(
    x === piece.x && y === piece.y
      ? project
      : moveFurniture(project, piece.id, [x, y]),
    moved =>
      rotation === piece.rotation
        ? moved
        : turnFurniture(moved, piece.id, rotation - piece.rotation),
  );
};

const FurniturePanel = ({ element: piece }) => {
  const { t } = useTranslation();
  const { formatDimension, formatLength } = useFormatter();
  const { x, y, rotation } = piece;
  const { width, depth } = FURNITURE_MODELS[piece.model];

  const form = usePanelForm(
    {
      rotation: { type: 'number', value: rotation, range: ROTATION_RANGE },
      ...createCoordinateFields({ x, y }),
    },
    changes => context => updatePiece(context.project, piece, changes),
  );

  return (
    <PanelFrame
      form={form}
      title={getFurnitureName(piece, t)}
      summary={`${formatDimension(width)} × ${formatLength(depth)}`}
    >
      <ChipRow>
        <Chip
          icon="refresh"
          label={t('plan:turn')}
          onPress={() => form.applyChanges({ rotation: rotation + 90 })}
        />
      </ChipRow>
      <PlanFields form={form} names={['x', 'y', 'rotation']} />
    </PanelFrame>
  );
};

export default FurniturePanel;
