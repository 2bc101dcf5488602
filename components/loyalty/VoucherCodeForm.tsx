import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { deserializeVoucher } from '@/domain/loyalty/serializedVoucher';
import type { Voucher } from '@/domain/loyalty/types';
import { MAX_VOUCHER_CODE_LENGTH, voucherCodeSchema } from '@/domain/loyalty/voucherCodes';
import { useCallable } from '@/hooks/common/useCallable';
import { useFailureText } from '@/hooks/common/useFailureText';

export function VoucherCodeForm({ onFound }: { onFound(voucher: Voucher): void }) {
  const { t } = useTranslation();
  const getFailureText = useFailureText();
  const lookUp = useCallable('lookUpVoucher');
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(voucherCodeSchema),
    defaultValues: { code: '' },
  });

  const submitCode = handleSubmit((request) =>
    lookUp.mutate(request, {
      onSuccess: ({ voucher }) => onFound(deserializeVoucher(voucher)),
      onError: (error) => setError('code', { message: getFailureText(error) }),
    }),
  );

  return (
    <FormTextField
      control={control}
      name="code"
      label={t('loyalty.picker.codeLabel')}
      placeholder={t('loyalty.picker.codePlaceholder')}
      formatError={(message) =>
        message === 'codeRequired' ? t('loyalty.picker.codeRequired') : message
      }
      maxLength={MAX_VOUCHER_CODE_LENGTH}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="done"
      onSubmitEditing={() => void submitCode()}
      trailing={
        <Button
          label={t('loyalty.picker.apply')}
          variant="text"
          isCompact
          isLoading={lookUp.isPending}
          onPress={() => void submitCode()}
        />
      }
    />
  );
}
