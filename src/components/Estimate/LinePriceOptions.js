import { useState } from 'react';

import {
  getPriceItem,
  hasMaterials,
  hasOwnPrice,
  isCalibrated,
  listQuoteUnits,
} from '../../domain/estimate/index.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { Card, CheckboxRow, Segments } from '../Common/index.js';
import PriceSheet from '../Prices/PriceSheet.js';
import Note from './Note.js';
import TextLink from './TextLink.js';

/** What a line's price applies to, and other ways to give it. */
const LinePriceOptions = ({ line, form }) => {
  const { project, context, t } = useEstimate();
  const [isQuoting, setIsQuoting] = useState(false);
  const item =
    form.values.unit === line.unit && getPriceItem(project, line.priceCode);
  const isWorkWithMaterials =
    line.kind === 'labour' && !line.isCustom && hasMaterials(line);
  const canConfirm =
    line.estimated &&
    isCalibrated(project) &&
    !('unitPrice' in form.changedValues);

  return (
    <>
      {item && form.isPriceTyped && (
        <Note>{t('estimate:line.sharedPrice')}</Note>
      )}
      {item && listQuoteUnits(project, item, context).length > 1 && (
        <TextLink
          label={t('estimate:line.quote')}
          onPress={() => setIsQuoting(true)}
        />
      )}
      {canConfirm && (
        <Card isFlush>
          <CheckboxRow
            title={t('estimate:line.confirmPrice')}
            subtitle={t('estimate:line.confirmPriceHint')}
            {...form.getChoiceProps('isPriceRight')}
          />
        </Card>
      )}
      {isWorkWithMaterials && (form.isPriceTyped || hasOwnPrice(line)) && (
        <Segments
          label={t('estimate:line.priceCovers')}
          options={[
            { value: false, label: t('estimate:line.labourOnly') },
            { value: true, label: t('estimate:line.withMaterials') },
          ]}
          {...form.getChoiceProps('includesMaterials')}
        />
      )}
      {isQuoting && (
        <PriceSheet
          code={line.priceCode}
          onSaved={() => form.setInput('unitPrice', undefined)}
          onClose={() => setIsQuoting(false)}
        />
      )}
    </>
  );
};

export default LinePriceOptions;
