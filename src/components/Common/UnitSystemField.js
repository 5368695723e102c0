import { useTranslation } from 'react-i18next';

import { UNIT_SYSTEMS } from '../../domain/project/enums.js';
import Segments from './Segments.js';

const UnitSystemField = segmentsProps => {
  const { t } = useTranslation();
  return (
    <Segments
      label={t('common:fields.units')}
      options={UNIT_SYSTEMS.map(value => ({
        value,
        label: t(`common:unitSystems.${value}`),
      }))}
      {...segmentsProps}
    />
  );
};

export default UnitSystemField;
