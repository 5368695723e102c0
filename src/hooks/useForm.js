import { useFormik } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { FIELD_TYPES } from '../utils/fieldTypes.js';
import { isRefusal } from '../utils/refusal.js';
import { useDescribeError } from './useDescribeError.js';
import { useFormatter } from './useFormatter.js';

const mapFields = (fields, mapField) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [
      name,
      mapField(field, name),
    ]),
  );

const formatField = ({ type, value }, formatter) =>
  value === null || value === undefined
    ? ''
    : FIELD_TYPES[type].format(value, formatter);

const parseField = (field, input, formatter) =>
  field.isOptional && input.trim() === ''
    ? null
    : FIELD_TYPES[field.type].parse(input, field, formatter);

/**
 * A form whose fields are typed as text and submitted as parsed values.
 *
 * `fields` maps a name to `{ type, value, range?, isInteger?, isOptional?, isRequired?, maxLength? }`,
 * with a type from FIELD_TYPES. `value` shows until the user types, and is
 * submitted unrounded if they do not. `onSubmit(values, changedValues)` may
 * return or throw a Refusal, which becomes `submitError`. `formatSource`
 * overrides the open project's currency or unit system.
 */
export const useForm = ({ fields, onSubmit, formatSource }) => {
  const { t } = useTranslation();
  const formatter = useFormatter(formatSource);
  const describeError = useDescribeError();
  const isSubmittingRef = useRef(false);
  const inputsRef = useRef({});

  const formik = useFormik({
    initialValues: {},
    onSubmit: async () => {
      if (!isValid) {
        // Focusing scrolls the field, and so its error, into view.
        inputsRef.current[firstInvalidName]?.focus();
        return;
      }
      if (isSubmittingRef.current) {
        return;
      }
      isSubmittingRef.current = true;
      try {
        const result = await onSubmit(values, changedValues);
        formik.setStatus(isRefusal(result) ? result : null);
      } catch (error) {
        formik.setStatus(error);
      }
      isSubmittingRef.current = false;
    },
  });

  const fieldStates = mapFields(fields, (field, name) => {
    const initialInput = formatField(field, formatter);
    const input = formik.values[name] ?? initialInput;
    const isChanged = input !== initialInput;
    const result =
      isChanged || input === ''
        ? parseField(field, input, formatter)
        : field.value;
    return isRefusal(result)
      ? { input, isChanged, refusal: result }
      : { input, isChanged, value: result };
  });
  const values = mapFields(fieldStates, state => state.value);
  const changedValues = Object.fromEntries(
    Object.entries(values).filter(([name]) => fieldStates[name].isChanged),
  );
  const firstInvalidName = Object.keys(fields).find(
    name => fieldStates[name].refusal,
  );
  const isValid = firstInvalidName === undefined;

  const setInput = (name, input) => {
    formik.setStatus(null);
    formik.setFieldValue(name, input, false);
  };

  /** Props for a `TextField`. */
  const getFieldProps = name => {
    const { input, value, refusal } = fieldStates[name];
    const fieldType = FIELD_TYPES[fields[name].type];
    const isErrorShown =
      refusal &&
      (formik.submitCount > 0 || (formik.touched[name] && input !== ''));
    const reading =
      typeof value === 'number' &&
      fieldType.formatReading?.(value, input, formatter);
    return {
      ref: inputElement => {
        inputsRef.current[name] = inputElement;
      },
      value: input,
      error: isErrorShown ? describeError(refusal) : undefined,
      reading: reading
        ? t('common:fields.readAs', { value: reading })
        : undefined,
      suffix: fieldType.getSuffix?.(formatter),
      inputMode: fieldType.getInputMode?.(formatter),
      selectTextOnFocus: fields[name].type !== 'text',
      onChangeText: nextInput => setInput(name, nextInput),
      onBlur: () => formik.setFieldTouched(name, true, false),
      onSubmitEditing: formik.submitForm,
    };
  };

  return {
    /** Parsed values; an invalid field is undefined. */
    values,
    changedValues,
    isValid,
    isDirty: Object.keys(changedValues).length > 0,
    isSubmitting: formik.isSubmitting,
    submitError: formik.status ? describeError(formik.status) : null,
    submit: formik.submitForm,
    reset: () => formik.resetForm(),
    setInput,
    getFieldProps,
    /** Props for `Segments`, `SelectField`, `ChipGroup`, `CheckboxRow` or `SwitchRow`. */
    getChoiceProps: name => ({
      value: values[name],
      onChange: value => setInput(name, value),
    }),
  };
};
