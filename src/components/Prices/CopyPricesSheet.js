import { useState } from 'react';

import { copyPrices, isCalibrated } from '../../domain/estimate/index.js';
import { isNewerFormat } from '../../domain/project/entities.js';
import { useProjectsStore, useServices } from '../../hooks/useAppContext.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { useRunEdit } from '../../hooks/useSubmitEdit.js';
import { useToast } from '../../hooks/useToast.js';
import { Refusal } from '../../utils/refusal.js';
import {
  AppText,
  Dialog,
  ListRow,
  RowGroup,
  SearchBar,
  Sheet,
} from '../Common/index.js';
import { searchProjectRows } from '../Projects/searchProjectRows.js';

// The latest projects are listed, and a search finds the others.
const MAX_ROW_COUNT = 8;

const takePrices = (project, sourceProject) => {
  if (isNewerFormat(sourceProject)) {
    return new Refusal('common:refusals.newerFormat');
  }
  return isCalibrated(sourceProject)
    ? copyPrices(project, sourceProject)
    : new Refusal('estimate:refusals.notCalibrated');
};

const ProjectChoices = ({ rows, onChoose }) => {
  const { t, formatter } = useEstimate();
  const [query, setQuery] = useState('');
  const matchingRows = searchProjectRows(rows, query);

  return (
    <>
      {rows.length > MAX_ROW_COUNT && (
        <SearchBar
          label={t('projects:search')}
          value={query}
          onChange={setQuery}
        />
      )}
      {matchingRows.length === 0 ? (
        <AppText color="textSecondary">{t('projects:noMatch')}</AppText>
      ) : (
        <RowGroup>
          {matchingRows.slice(0, MAX_ROW_COUNT).map(row => (
            <ListRow
              key={row.id}
              title={row.summary.name}
              subtitle={`${row.summary.currency} · ${formatter.formatDate(row.updatedAt)}`}
              onPress={() => onChoose(row)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
};

const CopyPricesSheet = ({ onClose }) => {
  const { project, t } = useEstimate();
  const { projectRepository } = useServices();
  const runEdit = useRunEdit();
  const { showToast, showError } = useToast();
  const [sourceRow, setSourceRow] = useState(null);
  const rows = useProjectsStore(state => state.rows).filter(
    row => row.id !== project.id && !row.summary.isReferencePriced,
  );

  const handleConfirm = async () => {
    const { document } = await projectRepository.loadProject(sourceRow.id);
    runEdit(
      current => takePrices(current, document),
      () =>
        showToast({
          message: t('estimate:prices.copy.done', { name: document.name }),
        }),
    );
  };

  return (
    <Sheet title={t('estimate:prices.copy.title')} onClose={onClose}>
      {rows.length === 0 ? (
        <AppText color="textSecondary">
          {t('estimate:prices.copy.empty')}
        </AppText>
      ) : (
        <ProjectChoices rows={rows} onChoose={setSourceRow} />
      )}
      {sourceRow && (
        <Dialog
          title={t('estimate:prices.copy.question', {
            name: sourceRow.summary.name,
          })}
          message={t('estimate:prices.copy.message', {
            currency: sourceRow.summary.currency,
          })}
          confirmLabel={t('estimate:prices.copy.confirm')}
          onCancel={() => setSourceRow(null)}
          onConfirm={() => handleConfirm().catch(showError).finally(onClose)}
        />
      )}
    </Sheet>
  );
};

export default CopyPricesSheet;
