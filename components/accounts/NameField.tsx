import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/common/FormTextField';
import { MAX_NAME_LENGTH } from '@/domain/accounts/name';

interface NameFieldProps<Values extends { name: string }> {
  control: Control<Values>;
  name: FieldPath<Values>;
  autoFocus?: boolean;
}

export function NameField<Values extends { name: string }>(props: NameFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('accounts.name.label')}
      hint={t('accounts.name.hint')}
      formatError={() => t('accounts.name.error', { maxLength: MAX_NAME_LENGTH })}
      maxLength={MAX_NAME_LENGTH}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
