import { useCallback } from 'react';

import { presentMaterials, setPurchased } from '../../domain/estimate/index.js';
import { groupBy } from '../../domain/geometry/collections.js';
import { useDeferredRows } from '../../hooks/useDeferredRows.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { useRunEdit } from '../../hooks/useSubmitEdit.js';
import { RowGroup } from '../Common/index.js';
import Note from '../Estimate/Note.js';
import MaterialRow from './MaterialRow.js';
import MaterialSummary from './MaterialSummary.js';

/** What to buy for `lot`, or for the whole house when it is undefined. */
const MaterialList = ({ lot }) => {
  const { project, context, t } = useEstimate();
  const runEdit = useRunEdit();
  const rows = presentMaterials(project, { ...context, lot });
  const shownRows = useDeferredRows(rows);

  const handleChange = useCallback(
    (rowId, purchased) =>
      runEdit(current => setPurchased(current, { rowId, lot, purchased })),
    [runEdit, lot],
  );

  return (
    <>
      <MaterialSummary rows={rows} />
      {Array.from(
        groupBy(shownRows, row => row.groupName),
        ([title, groupRows]) => (
          <RowGroup key={title} title={title}>
            {groupRows.map(row => (
              <MaterialRow key={row.id} {...row} onChange={handleChange} />
            ))}
          </RowGroup>
        ),
      )}
      <Note>{t('estimate:materials.hint')}</Note>
    </>
  );
};

export default MaterialList;
