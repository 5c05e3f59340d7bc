import { useFormik } from 'formik';
import { useRef } from 'react';
import { lazy, object } from 'yup';

import { useWording } from '#context/WordingContext';
import useExplain from '#hooks/useExplain';

/**
 * A form over typed text. `fields(typed)` gives its yup fields, and `onSave` gets their values.
 * A refusal that names a field shows beside it and any other error as `failure`; either way what
 * was typed stays.
 */
export default function useForm({ initialValues, fields, onSave }) {
  const { t } = useWording();
  const explain = useExplain();
  const isSaving = useRef(false);
  const schema = lazy((typed) => object(fields(typed)));

  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    validateOnChange: false,
    async onSubmit(typed, { setFieldError, setStatus }) {
      setStatus(undefined);
      try {
        await onSave(schema.cast(typed));
        return true;
      } catch (error) {
        if (error.field in typed) setFieldError(error.field, error);
        else setStatus(explain(error));
        return false;
      }
    },
  });

  /** Resolves to whether the form was saved. A second tap during a save does nothing. */
  async function save() {
    if (isSaving.current) return false;
    isSaving.current = true;
    try {
      return Boolean(await formik.submitForm());
    } finally {
      isSaving.current = false;
    }
  }

  function set(name, value) {
    formik.setFieldValue(name, value);
    formik.setFieldError(name, undefined);
  }

  function errorOf(name) {
    const error = formik.errors[name];
    return error && t(error.reason, error.values);
  }

  const fieldsNow = fields(formik.values);
  const isValid = (name) => fieldsNow[name].isValidSync(formik.values[name]);

  const bind = (name, handler) => ({
    value: formik.values[name],
    error: errorOf(name),
    [handler]: (value) => set(name, value),
  });

  return {
    typed: formik.values,
    failure: formik.status,
    // For a long form, whose faulty field may be scrolled out of view.
    failureOrFaults:
      Object.keys(formik.errors).length > 0 ? t('common.checkFields') : formik.status,
    isDirty: formik.dirty,
    isBusy: formik.isSubmitting,
    save,
    set,
    errorOf,
    reset: (values) => formik.resetForm({ values }),

    /** Shows a value that was saved some other way, without counting it as an unsaved change. */
    showSaved(name, text) {
      formik.resetForm({ values: { ...formik.initialValues, [name]: text } });
      formik.setValues({ ...formik.values, [name]: text });
    },

    /** A field's value so far, or null while its text is not valid. */
    valueOf: (name) => (isValid(name) ? fieldsNow[name].cast(formik.values[name]) : null),
    isValid,

    /** Props for a text input, and for any other control. */
    input: (name) => bind(name, 'onChangeText'),
    control: (name) => bind(name, 'onChange'),
  };
}
