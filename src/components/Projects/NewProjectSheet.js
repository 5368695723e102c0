import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildTemplateFields } from '../../domain/templates/index.js';
import {
  useProjectsStore,
  useSettingsStore,
} from '../../hooks/useAppContext.js';
import { useForm } from '../../hooks/useForm.js';
import {
  CurrencyField,
  FormSheet,
  ListRow,
  RowGroup,
  TextField,
  UnitSystemField,
} from '../Common/index.js';
import { createNameField } from './nameField.js';
import OpenFileButton from './OpenFileButton.js';
import TemplatePicker from './TemplatePicker.js';

const DEFAULT_TEMPLATE_ID = 'bedroom3';

const START_OPTIONS = [
  {
    id: 'template',
    icon: 'home-outline',
    kind: 'plan',
    routeName: 'PlanEditor',
  },
  { id: 'blank', icon: 'grid-outline', kind: 'plan', routeName: 'PlanEditor' },
  {
    id: 'import',
    icon: 'camera-outline',
    kind: 'plan',
    routeName: 'PlanImport',
  },
  {
    id: 'quick',
    icon: 'calculator-outline',
    kind: 'quick',
    routeName: 'QuickEstimate',
  },
];

/** Asks how to start, then for the project's details. Calls `onCreated(routeName, projectId)`. */
const NewProjectSheet = ({ onCreated, onClose }) => {
  const { t } = useTranslation();
  const { defaultCurrency, defaultUnitSystem } = useSettingsStore();
  const addProject = useProjectsStore(state => state.addProject);
  const [startOption, setStartOption] = useState(null);
  const isTemplate = startOption?.id === 'template';

  const form = useForm({
    fields: {
      name: createNameField(''),
      currency: { type: 'choice', value: defaultCurrency },
      unitSystem: { type: 'choice', value: defaultUnitSystem },
      templateId: { type: 'choice', value: DEFAULT_TEMPLATE_ID },
    },
    onSubmit: async ({ templateId, ...details }) => {
      const templateFields = isTemplate ? buildTemplateFields(templateId) : {};
      const projectId = await addProject({
        ...details,
        ...templateFields,
        kind: startOption.kind,
      });
      await onCreated(startOption.routeName, projectId);
    },
  });

  const sheetProps = { form, isDirty: 'name' in form.changedValues, onClose };

  if (!startOption) {
    return (
      <FormSheet {...sheetProps} title={t('projects:newProject')} footer={null}>
        <RowGroup>
          {START_OPTIONS.map(option => (
            <ListRow
              key={option.id}
              icon={option.icon}
              title={t(`projects:starts.${option.id}.title`)}
              subtitle={t(`projects:starts.${option.id}.hint`)}
              onPress={() => setStartOption(option)}
            />
          ))}
        </RowGroup>
        <OpenFileButton onFinished={onClose} />
      </FormSheet>
    );
  }
  return (
    <FormSheet
      {...sheetProps}
      title={t(`projects:starts.${startOption.id}.sheetTitle`)}
      submitLabel={t('projects:create')}
      onBack={() => setStartOption(null)}
    >
      <TextField
        label={t('projects:name')}
        placeholder={t('projects:namePlaceholder')}
        {...form.getFieldProps('name')}
      />
      <CurrencyField
        label={t('projects:currency')}
        {...form.getChoiceProps('currency')}
      />
      <UnitSystemField {...form.getChoiceProps('unitSystem')} />
      {isTemplate && (
        <TemplatePicker
          unitSystem={form.values.unitSystem}
          {...form.getChoiceProps('templateId')}
        />
      )}
    </FormSheet>
  );
};

export default NewProjectSheet;
