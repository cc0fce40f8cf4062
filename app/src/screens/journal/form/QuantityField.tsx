import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../components';
import { QuantityStepper } from './QuantityStepper';
import { useTypedField, type TypedFieldProps } from './useTypedField';

export function QuantityField<Values extends FieldValues, Output>(field: TypedFieldProps<Values, Output>) {
  const { t } = useTranslation('journal');
  const [typed, setTyped] = useTypedField(field);
  const quantity = Number.parseInt(typed, 10) || 0;
  return (
    <FormField
      {...field}
      label={t('form.quantity')}
      inputMode="numeric"
      selectTextOnFocus
      trailing={<QuantityStepper buttonsOnly value={quantity} onChange={(next) => setTyped(String(next))} />}
    />
  );
}
