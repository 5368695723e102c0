import {
  getQuoteUnitPrice,
  isUnusualPrice,
} from '../../domain/estimate/index.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { FieldRow, Banner, ChipGroup, TextField } from '../Common/index.js';
import Note from '../Estimate/Note.js';

/** The fields of a `useQuoteForm` form. */
const QuoteFields = ({ form, autoFocus = false }) => {
  const { t, formatter } = useEstimate();
  const isWide = useIsWide();
  const { item, quote, quoteUnit, quoteUnits } = form;
  const [itemUnit] = quoteUnits;
  const unitPrice = quote && getQuoteUnitPrice(quote);
  const describePrice = (key, price) =>
    t(key, {
      price: formatter.formatUnitPrice(price * itemUnit.size),
      unit: itemUnit.label,
    });

  return (
    <>
      {quoteUnits.length > 1 && (
        <ChipGroup
          isScrollable={!isWide}
          label={t('estimate:prices.quotedBy')}
          options={quoteUnits.map(({ name, label }) => ({
            value: name,
            label,
          }))}
          value={quoteUnit.name}
          onChange={form.selectQuoteUnit}
        />
      )}
      <FieldRow>
        <TextField
          autoFocus={autoFocus}
          label={t('estimate:prices.pricePer', { unit: quoteUnit.label })}
          {...form.getFieldProps('price')}
        />
        {quoteUnit.isAdjustable && (
          <TextField
            label={t('estimate:prices.packSize', { pack: quoteUnit.label })}
            {...form.getFieldProps('packSize')}
            suffix={itemUnit.label}
          />
        )}
      </FieldRow>
      {quote?.pack && (
        <Note>{describePrice('estimate:prices.equivalent', unitPrice)}</Note>
      )}
      {quote && isUnusualPrice(item, unitPrice) && (
        <Banner
          message={describePrice('estimate:prices.unusual', item.price)}
        />
      )}
    </>
  );
};

export default QuoteFields;
