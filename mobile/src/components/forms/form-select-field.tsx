import type { ReactNode } from 'react';
import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseFormReturn,
} from 'react-hook-form';

import type { FieldProps } from '@/components/ui/field';
import type { Option } from '@/components/ui/pill-tabs';
import { SelectField } from '@/components/ui/select-field';

interface FormSelectFieldProps<Values extends FieldValues> extends FieldProps {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, string>;
  options: readonly Option<string>[];
  disabled?: boolean;
}

export function FormSelectField<Values extends FieldValues>({
  form,
  name,
  ...fieldProps
}: FormSelectFieldProps<Values>): ReactNode {
  const { value, onChange } = useController({ control: form.control, name }).field;
  return <SelectField<string> {...fieldProps} value={value} onChange={onChange} />;
}
