import {
  CEMENT_BAG_WEIGHTS,
  DRAINAGE_TYPES,
  getEstimateSettings,
  ROOF_COVERINGS,
  updateEstimateSettings,
} from '../../domain/estimate/index.js';
import { ROOF_TYPES, WALL_SYSTEMS } from '../../domain/project/enums.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { useRunEdit } from '../../hooks/useSubmitEdit.js';
import { ChipGroup, Segments } from '../Common/index.js';
import Note from './Note.js';

/** One choice of the way of building. It applies at once. */
const SettingChoice = ({ name, values, getLabel, Control = ChipGroup }) => {
  const { project, t } = useEstimate();
  const runEdit = useRunEdit();
  return (
    <Control
      label={t(`estimate:method.fields.${name}`)}
      options={values.map(value => ({ value, label: getLabel(value) }))}
      value={getEstimateSettings(project)[name]}
      onChange={value =>
        runEdit(current => updateEstimateSettings(current, { [name]: value }))
      }
    />
  );
};

export const WallSystemField = () => {
  const { t } = useEstimate();
  return (
    <SettingChoice
      name="wallSystem"
      values={WALL_SYSTEMS}
      getLabel={value => t(`common:wallMaterials.${value}`)}
    />
  );
};

export const RoofFields = () => {
  const { project, t } = useEstimate();
  const runEdit = useRunEdit();
  const getCoveringLabel = value => t(`estimate:method.roofCoverings.${value}`);
  return (
    <>
      <Segments
        label={t('estimate:method.fields.roofType')}
        options={ROOF_TYPES.map(value => ({
          value,
          label: t(`common:roofTypes.${value}`),
        }))}
        value={project.roof.type}
        onChange={type =>
          runEdit(current => ({ ...current, roof: { ...current.roof, type } }))
        }
      />
      {project.roof.type === 'flat' ? (
        <Note>{getCoveringLabel('flatSlab')}</Note>
      ) : (
        <SettingChoice
          name="roofCovering"
          values={ROOF_COVERINGS}
          getLabel={getCoveringLabel}
        />
      )}
    </>
  );
};

export const BagWeightField = () => {
  const { formatter } = useEstimate();
  return (
    <SettingChoice
      name="cementBagKg"
      Control={Segments}
      values={CEMENT_BAG_WEIGHTS}
      getLabel={value => `${formatter.formatNumber(value)} kg`}
    />
  );
};

export const DrainageField = () => {
  const { t } = useEstimate();
  return (
    <SettingChoice
      name="drainage"
      Control={Segments}
      values={DRAINAGE_TYPES}
      getLabel={value => t(`estimate:method.drainageTypes.${value}`)}
    />
  );
};
