import { useTranslation } from 'react-i18next';

import { useOpenProjectFile } from '../../hooks/useOpenProjectFile.js';
import { Button } from '../Common/index.js';

const OpenFileButton = ({ onFinished }) => {
  const { t } = useTranslation();
  const { openFile, isOpening } = useOpenProjectFile();
  return (
    <Button
      variant="text"
      icon="folder-open-outline"
      label={t('documents:backup.open')}
      isBusy={isOpening}
      onPress={() => openFile().then(onFinished)}
    />
  );
};

export default OpenFileButton;
