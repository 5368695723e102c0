import { useState } from 'react';

import { listQuoteUnits, PACK_SIZE_RANGE } from '../domain/estimate/index.js';
import { useEstimate } from './useEstimate.js';
import { useForm } from './useForm.js';

/** A form for an item's price as a supplier quotes it. `onSubmit` receives `{ price, pack }`. */
export const useQuoteForm = ({ item, range, onSubmit }) => {
  const { project, context } = useEstimate();
  const [quoteUnitName, selectQuoteUnit] = useState(item.pack?.name);
  const quoteUnits = listQuoteUnits(project, item, context);
  const [itemUnit] = quoteUnits;
  const quoteUnit =
    quoteUnits.find(({ name }) => name === quoteUnitName) ?? itemUnit;

  const createQuote = ({ price, packSize }) => {
    const size = packSize ? packSize * itemUnit.size : quoteUnit.size;
    return quoteUnit.isPack
      ? { price, pack: { name: quoteUnit.name, size } }
      : { price: price / size, pack: null };
  };

  const form = useForm({
    fields: {
      price: {
        type: 'amount',
        // An estimated price is not filled in, so that it is not confirmed by accident.
        value: item.source === 'user' ? item.price * quoteUnit.size : null,
        range,
      },
      ...(quoteUnit.isAdjustable && {
        packSize: {
          type: 'number',
          value: quoteUnit.size / itemUnit.size,
          range: PACK_SIZE_RANGE,
        },
      }),
    },
    onSubmit: values => onSubmit(createQuote(values)),
  });

  return {
    ...form,
    item,
    quote: form.isValid ? createQuote(form.values) : null,
    quoteUnits,
    quoteUnit,
    selectQuoteUnit,
  };
};
