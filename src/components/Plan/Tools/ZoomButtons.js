import { useTranslation } from 'react-i18next';

import { IconButton } from '../../Common/index.js';

export const ZOOM_FACTOR = 1.5;

const ZoomButtons = ({ controls }) => {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="remove"
        label={t('plan:view.zoomOut')}
        onPress={() => controls.moveBy(1 / ZOOM_FACTOR)}
      />
      <IconButton
        icon="add"
        label={t('plan:view.zoomIn')}
        onPress={() => controls.moveBy(ZOOM_FACTOR)}
      />
    </>
  );
};

export default ZoomButtons;
