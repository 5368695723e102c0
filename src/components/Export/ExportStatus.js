import { useTranslation } from 'react-i18next';

import { Banner, Dialog } from '../Common/index.js';

/** The outcome of a `useFileExport`. */
const ExportStatus = ({ fileExport }) => {
  const { t } = useTranslation();
  const { notice, pendingFile } = fileExport;
  return (
    <>
      {notice && <Banner {...notice} />}
      {pendingFile && (
        <Dialog
          title={t('documents:screen.ready')}
          message={pendingFile.name}
          confirmLabel={t('documents:screen.share')}
          onConfirm={fileExport.sharePendingFile}
          onCancel={fileExport.discardPendingFile}
        />
      )}
    </>
  );
};

export default ExportStatus;
