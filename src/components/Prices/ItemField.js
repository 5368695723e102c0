import { memo } from 'react';

import { getItemName, isWage } from '../../domain/estimate/index.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { SelectField } from '../Common/index.js';

export const NO_ITEM = 'noItem';

/** Picks an item of the price list by its code. `noItemLabel` adds a first option, `NO_ITEM`. */
const ItemField = ({ hasWages = true, noItemLabel, ...selectProps }) => {
  const { project, context } = useEstimate();
  const options = project.priceItems
    .filter(({ code }) => hasWages || !isWage(code))
    .map(({ code }) => ({
      value: code,
      label: getItemName(project, code, context),
    }));
  return (
    <SelectField
      options={
        noItemLabel
          ? [{ value: NO_ITEM, label: noItemLabel }, ...options]
          : options
      }
      {...selectProps}
    />
  );
};

export default memo(ItemField);
