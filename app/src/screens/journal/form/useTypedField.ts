import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

export interface TypedFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** The text of a form's field, for the buttons that fill it in. */
export function useTypedField<Values extends FieldValues, Output>(field: TypedFieldProps<Values, Output>) {
  const { value, onChange } = useController(field).field;
  return [value as string, onChange as (text: string) => void] as const;
}
