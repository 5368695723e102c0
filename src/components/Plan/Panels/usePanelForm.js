import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { useForm } from '../../../hooks/useForm.js';
import { isRefusal } from '../../../utils/refusal.js';
import { useEditorActions, useEditorContext } from '../usePlanEditor.js';

/**
 * A `useForm` form whose typed values show on the plan at once, and are saved
 * together by `createEdit(changes)`. `applyChanges(changes)` saves a choice directly.
 */
export const usePanelForm = (fields, createEdit) => {
  const { project } = useEditorContext();
  const { submitEdit, runEdit, setPendingEdit } = useEditorActions();

  const form = useForm({
    fields,
    onSubmit: (_, changes) => {
      const result = submitEdit(createEdit(changes));
      if (!isRefusal(result)) {
        setPendingEdit(null);
        form.reset();
        Keyboard.dismiss();
      }
      return result;
    },
  });

  const changesKey =
    form.isValid && form.isDirty && JSON.stringify(form.changedValues);
  const previewChanges = useEffectEvent(() =>
    setPendingEdit(createEdit(form.changedValues)),
  );
  useEffect(() => {
    if (!changesKey) {
      return undefined;
    }
    previewChanges();
    return () => setPendingEdit(null);
  }, [changesKey, project, setPendingEdit]);

  return { ...form, applyChanges: changes => runEdit(createEdit(changes)) };
};
