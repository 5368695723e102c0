import {
  previewGrandTotal,
  rescalePrices,
} from '../../domain/estimate/index.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { useRunEdit } from '../../hooks/useSubmitEdit.js';
import { Dialog } from '../Common/index.js';

/** Offers to scale the reference prices from the first real price that the user typed. */
const RescaleDialog = ({ calibration, onClose }) => {
  const { project, t, formatter } = useEstimate();
  const runEdit = useRunEdit();
  const rescale = current => rescalePrices(current, calibration);
  return (
    <Dialog
      title={t('estimate:prices.rescale.title')}
      message={t('estimate:prices.rescale.message', {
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
