/** The fields that adding and editing a line share. */
import { getUnitLabel, LINE_KINDS } from '../../domain/estimate/index.js';
import { LOTS, PRICE_UNITS } from '../../domain/project/enums.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { FieldRow, Segments, SelectField, TextField } from '../Common/index.js';
import AmountRow from './AmountRow.js';
import TintBox from './TintBox.js';

export const FigureFields = ({ form, unit, priceCode, hasPrice = true }) => {
  const { context, t } = useEstimate();
  return (
    <FieldRow>
      <TextField
        label={t('estimate:line.quantity')}
        {...form.getFieldProps('quantity')}
        suffix={getUnitLabel(
          { unit, priceCode },
          form.values.quantity ?? 1,
          context,
        )}
      />
      {hasPrice && (
        <TextField
          label={t('estimate:line.unitPrice')}
          {...form.getFieldProps('unitPrice')}
          {...(!('unitPrice' in form.changedValues) && { reading: null })}
        />
      )}
    </FieldRow>
  );
};

export const UnitAndLotFields = ({ form, hasUnit = true }) => {
  const { context, t } = useEstimate();
  return (
    <FieldRow>
      {hasUnit && (
        <SelectField
          label={t('estimate:line.unit')}
          options={PRICE_UNITS.map(unit => ({
            value: unit,
            label: getUnitLabel({ unit }, 1, context),
          }))}
          {...form.getChoiceProps('unit')}
        />
      )}
      <SelectField
        label={t('estimate:line.lot')}
        options={LOTS.map(lot => ({
          value: lot,
          label: t(`common:lots.${lot}`),
        }))}
        {...form.getChoiceProps('lot')}
      />
    </FieldRow>
  );
};

export const KindField = ({ form }) => {
  const { t } = useEstimate();
  return (
    <Segments
      label={t('estimate:line.kind')}
      options={LINE_KINDS.map(kind => ({
        value: kind,
        label: t(`estimate:costKinds.${kind}`),
      }))}
      {...form.getChoiceProps('kind')}
    />
  );
};

/** `total` is null while a field is invalid. */
export const LineTotal = ({ total, children }) => {
  const { t, formatter } = useEstimate();
  return (
    <TintBox>
      {children}
      <AmountRow
        isStrong
        label={t('estimate:line.total')}
        text={total === null ? '–' : formatter.formatMoney(total)}
      />
    </TintBox>
  );
};
