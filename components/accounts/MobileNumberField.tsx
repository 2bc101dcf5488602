import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/common/TextField';
import {
  COUNTRY_CALLING_CODE,
  formatNationalNumber,
  parseMobileNumber,
} from '@/domain/accounts/phone';

interface MobileNumberFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Groups the digits of a valid number on blur. Doing so while typing would move the cursor. */
export function MobileNumberField<Values extends FieldValues, Output = Values>({
  control,
  name,
  error,
  ...fieldProps
}: MobileNumberFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  function formatValue() {
    const phone = parseMobileNumber(value);
    if (phone) onChange(formatNationalNumber(phone));
    onBlur();
  }

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      prefix={COUNTRY_CALLING_CODE}
      placeholder={t('accounts.phone.placeholder')}
      keyboardType="phone-pad"
      value={value}
      onChangeText={onChange}
      onBlur={formatValue}
      error={fieldState.error ? t('failures.invalidPhone') : error}
    />
  );
}
