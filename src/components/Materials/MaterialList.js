import {
  presentMaterials,
  setPurchased,
  sumDecimals,
} from '../../domain/estimate/index.js';
import { groupBy } from '../../domain/geometry/collections.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { useRunEdit } from '../../hooks/useSubmitEdit.js';
import { RowGroup, StatTile } from '../Common/index.js';
import Note from '../Estimate/Note.js';
import TileRow from '../Estimate/TileRow.js';
import MaterialRow from './MaterialRow.js';

/** What to buy for `lot`, or for the whole house when it is undefined. */
const MaterialList = ({ lot }) => {
  const { project, summary, context, t, formatter } = useEstimate();
  const runEdit = useRunEdit();
  const rows = presentMaterials(project, { ...context, lot });

  const handleChange = (rowId, purchased) =>
    runEdit(current => setPurchased(current, { rowId, lot, purchased }));

  return (
    <>
      <TileRow>
        <StatTile
          label={t('estimate:materials.cost')}
          value={formatter.formatMoney(sumDecimals(rows.map(row => row.cost)))}
          caption={summary.isReferencePriced && t('common:referencePrices')}
        />
        <StatTile
          label={t('estimate:materials.progress')}
          value={t('estimate:materials.progressValue', {
            purchased: rows.filter(row => row.purchased && !row.missingText)
              .length,
            total: rows.length,
          })}
        />
      </TileRow>
      {Array.from(
        groupBy(rows, row => row.groupName),
        ([title, groupRows]) => (
          <RowGroup key={title} title={title}>
            {groupRows.map(row => (
              <MaterialRow
                key={row.id}
                row={row}
                onChange={purchased => handleChange(row.id, purchased)}
              />
            ))}
          </RowGroup>
        ),
      )}
      <Note>{t('estimate:materials.hint')}</Note>
    </>
  );
};

export default MaterialList;
