import { DOCUMENT_CATEGORY_LABELS } from '../../constants/labels';
import FormField from '../forms/FormField';
import SelectField from '../forms/SelectField';

const CategoryField = ({ form }) => (
  <FormField
    form={form}
    name="category"
    component={SelectField}
    label="Category"
    labels={DOCUMENT_CATEGORY_LABELS}
  />
);

export default CategoryField;
