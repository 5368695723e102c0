import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createProject } from '../../domain/project/entities.js';
import { buildTemplateFields } from '../../domain/templates/index.js';
import {
  useOpenProjectStore,
  useProjectsStore,
  useSettingsStore,
} from '../../hooks/useAppContext.js';
import { useForm } from '../../hooks/useForm.js';
import { usePreloadTakeOff } from '../../hooks/usePreloadTakeOff.js';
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

/** The template is measured while the user fills in the form. */
const useDraftProject = templateId => {
  const draft = useMemo(
    () => createProject(templateId ? buildTemplateFields(templateId) : {}),
    [templateId],
  );
  usePreloadTakeOff(draft);
  return draft;
};

/** Asks how to start, then for the project's details. Calls `onCreated(routeName, projectId)`. */
const NewProjectSheet = ({ onCreated, onClose }) => {
  const { t } = useTranslation();
  const { defaultCurrency, defaultUnitSystem } = useSettingsStore();
  const addProject = useProjectsStore(state => state.addProject);
  const openNewProject = useOpenProjectStore(state => state.openNewProject);
  const [templateId, setTemplateId] = useState(DEFAULT_TEMPLATE_ID);
  const [startOption, setStartOption] = useState(null);
  const isTemplate = startOption?.id === 'template';
  const draft = useDraftProject(isTemplate ? templateId : null);

  const form = useForm({
    fields: {
      name: createNameField(''),
      currency: { type: 'choice', value: defaultCurrency },
      unitSystem: { type: 'choice', value: defaultUnitSystem },
    },
    onSubmit: async ({ name, currency, unitSystem }) => {
      const { kind, routeName } = startOption;
      const storedProject = await addProject({
        ...draft,
        name,
        currency,
        unitSystem,
        kind,
      });
      openNewProject(storedProject);
      await onCreated(routeName, storedProject.row.id);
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
          value={templateId}
          onChange={setTemplateId}
        />
      )}
    </FormSheet>
  );
};

export default NewProjectSheet;
