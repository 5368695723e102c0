import { useTranslation } from 'react-i18next';

import Banner from './Banner.js';
import Button from './Button.js';
import ButtonRow from './ButtonRow.js';
import Sheet from './Sheet.js';

/** A sheet for a `useForm` form, with its submit button and submit error in the footer. */
const FormSheet = ({ form, submitLabel, secondaryAction, ...sheetProps }) => {
  const { t } = useTranslation();
  return (
    <Sheet
      isDirty={form.isDirty}
      footer={
        <>
          {Boolean(form.submitError) && (
            <Banner tone="danger" message={form.submitError} />
          )}
          <ButtonRow>
            {secondaryAction}
            <Button
              label={submitLabel ?? t('common:actions.save')}
              onPress={form.submit}
            />
          </ButtonRow>
        </>
      }
      {...sheetProps}
    />
  );
};

export default FormSheet;
