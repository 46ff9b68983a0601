import { toNestErrors } from '@hookform/resolvers';
import { useForm } from 'react-hook-form';

// Metro loads @hookform/resolvers/yup as CommonJS, which would bundle react-hook-form twice.
const createResolver = (schema) => async (values, context, resolverOptions) => {
  try {
    const options = { context, stripUnknown: true, abortEarly: false };
    return { values: await schema.validate(values, options), errors: {} };
  } catch (error) {
    if (!error.inner) throw error;
    const errorsByPath = {};
    for (const { path, type, message } of error.inner) errorsByPath[path] ??= { type, message };
    return { values: {}, errors: toNestErrors(errorsByPath, resolverOptions) };
  }
};

/** A form whose submitted values hold only the fields of the yup `schema`. */
const useValidatedForm = (schema, defaultValues, context) =>
  useForm({ resolver: createResolver(schema), defaultValues, context });

export default useValidatedForm;
