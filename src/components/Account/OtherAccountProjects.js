import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useAccountStore,
  useProjectsStore,
} from '../../hooks/useAppContext.js';
import { useToast } from '../../hooks/useToast.js';
import { Banner, CheckboxRow, Dialog, RowGroup } from '../Common/index.js';

/** Offers to add the projects that another account left on this device. Without that, they are never uploaded. */
const OtherAccountProjects = () => {
  const { t } = useTranslation();
  const { account, adoptProjects } = useAccountStore();
  const { showError } = useToast();
  const rows = useProjectsStore(state => state.rows).filter(
    row => row.ownerId !== account.userId,
  );
  // Null while the dialog is closed.
  const [selectedIds, setSelectedIds] = useState(null);

  const setSelected = (id, isSelected) =>
    setSelectedIds(
      isSelected
        ? [...selectedIds, id]
        : selectedIds.filter(selectedId => selectedId !== id),
    );

  const adoptSelected = () => {
    setSelectedIds(null);
    adoptProjects(selectedIds).catch(showError);
  };

  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <Banner
        tone="info"
        message={t('account:otherAccount.message', { count: rows.length })}
        actionLabel={t('account:otherAccount.action')}
        onAction={() => setSelectedIds(rows.map(row => row.id))}
      />
      {selectedIds && (
        <Dialog
          title={t('account:otherAccount.title')}
          message={t('account:otherAccount.hint', { email: account.email })}
          confirmLabel={t('common:actions.add')}
          onConfirm={adoptSelected}
          onCancel={() => setSelectedIds(null)}
        >
          <RowGroup>
            {rows.map(({ id, summary }) => (
              <CheckboxRow
                key={id}
                title={summary.name}
                value={selectedIds.includes(id)}
                onChange={isSelected => setSelected(id, isSelected)}
              />
            ))}
          </RowGroup>
        </Dialog>
      )}
    </>
  );
};

export default OtherAccountProjects;
