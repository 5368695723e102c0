import {
  isCalibrated,
  previewGrandTotal,
  rescalePrices,
} from '../../domain/estimate/index.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { useRunEdit } from '../../hooks/useSubmitEdit.js';
import { Dialog } from '../Common/index.js';

/** Offers to scale the estimated prices from one that the user has just typed. */
const RescaleDialog = ({ calibration, onClose }) => {
  const { project, t, formatter } = useEstimate();
  const runEdit = useRunEdit();
  const rescale = current => rescalePrices(current, calibration);
  const messageName = isCalibrated(project) ? 'correction' : 'message';
  return (
    <Dialog
      title={t('estimate:prices.rescale.title')}
      message={t(`estimate:prices.rescale.${messageName}`, {
        factor: formatter.formatNumber(calibration.factor, 4),
        total: formatter.formatMoney(previewGrandTotal(rescale(project))),
      })}
      cancelLabel={t('estimate:prices.rescale.cancel')}
      confirmLabel={t('estimate:prices.rescale.confirm')}
      onCancel={onClose}
      onConfirm={() => runEdit(rescale, onClose)}
    />
  );
};

export default RescaleDialog;
