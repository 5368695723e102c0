import { useState } from 'react';

import { sizes } from '../../constants/theme.js';
import {
  DEFAULT_METHOD,
  getEstimateSettings,
  SETTING_RANGES,
  SIZE_RANGES,
  updateEstimateSettings,
} from '../../domain/estimate/index.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { Icon, ListRow } from '../Common/index.js';
import Figure from './Figure.js';
import SettingSheet from './SettingSheet.js';

/** A size or a count of the way of building, edited in a sheet. */
const MethodRow = ({ name }) => {
  const { project, t, formatter } = useEstimate();
  const [isEditing, setIsEditing] = useState(false);
  const label = t(`estimate:method.fields.${name}`);
  const value = getEstimateSettings(project)[name];
  const defaultValue = DEFAULT_METHOD[name];
  const isSize = name in SIZE_RANGES;
  const formatValue = isSize ? formatter.formatLength : formatter.formatNumber;

  return (
    <>
      <ListRow
        title={label}
        onPress={() => setIsEditing(true)}
        trailing={
          <>
            <Figure color="brand">{formatValue(value)}</Figure>
            <Icon
              name="chevron-forward"
              size={sizes.iconSmall}
              color="textHint"
            />
          </>
        }
      />
      {isEditing && (
        <SettingSheet
          label={label}
          hint={
            isSize
              ? t('estimate:method.usual', { value: formatValue(defaultValue) })
              : t('estimate:method.dwellingHint')
          }
          field={{
            type: isSize ? 'length' : 'number',
            value,
            range: SETTING_RANGES[name],
            isInteger: !isSize,
          }}
          setValue={(current, newValue) =>
            updateEstimateSettings(current, { [name]: newValue })
          }
          shortcut={
            isSize &&
            value !== defaultValue && {
              label: t('common:actions.reset'),
              value: defaultValue,
            }
          }
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
};

export default MethodRow;
