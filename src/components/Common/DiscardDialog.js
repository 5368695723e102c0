import { useTranslation } from 'react-i18next';

import Dialog from './Dialog.js';

/** Asks before typed text is dropped. */
const DiscardDialog = ({ onCancel, onConfirm }) => {
  const { t } = useTranslation();
  return (
    <Dialog
      isDestructive
      title={t('common:discard.title')}
      message={t('common:discard.message')}
      cancelLabel={t('common:actions.keepEditing')}
      confirmLabel={t('common:actions.discard')}
      onCancel={onCancel}
      onConfirm={onConfirm}
    />
  );
};

export default DiscardDialog;
