import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

/** A form whose submitted values hold only the fields of the yup `schema`. */
const useValidatedForm = (schema, defaultValues, context) =>
  useForm({ resolver: yupResolver(schema, { stripUnknown: true }), defaultValues, context });

export default useValidatedForm;
