import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BirthdayField } from '@/components/accounts/BirthdayField';
import { DietaryField } from '@/components/accounts/DietaryField';
import { NameField } from '@/components/accounts/NameField';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DiscardDialog } from '@/components/common/DiscardDialog';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { spacing } from '@/constants/theme';
import { getNextBirthdayEditAt } from '@/domain/accounts/birthday';
import { detailsFormSchema } from '@/domain/accounts/forms';
import type { Member } from '@/domain/accounts/types';
import { useCloseWhen } from '@/hooks/accounts/useCloseWhen';
import { useSaveDetails } from '@/hooks/accounts/useMemberUpdates';
import { useFailureText } from '@/hooks/common/useFailureText';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useNow } from '@/hooks/common/useNow';
import { useMember } from '@/hooks/common/useSession';
import { showToast } from '@/state/toastStore';

function DetailsEditor({ member }: { member: Member }) {
  const { t } = useTranslation();
  const getFailureText = useFailureText();
  const isOffline = useIsOffline();
  const nextEditAt = getNextBirthdayEditAt(member, useNow());
  const saving = useSaveDetails(member);
  const { name, birthday = '', dietaryPrefs } = member;
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(detailsFormSchema),
    defaultValues: { name, birthday, dietaryPrefs },
  });
  useCloseWhen(saving.isSuccess);

  const saveDetails = handleSubmit((details) =>
    saving.mutate(details, { onSuccess: () => showToast(t('profile.details.saved')) }),
  );

  function getBirthdayHint(): string {
    if (nextEditAt) return t('failures.birthdayRecentlyEdited', { nextEditAt });
    return t(birthday ? 'accounts.birthday.editHint' : 'accounts.birthday.treatHint');
  }

  const footer = (
    <>
      {saving.error && <Notice tone="error" message={getFailureText(saving.error)} />}
      <Button
        label={t('common.save')}
        isLoading={saving.isPending}
        disabledReason={isOffline ? t('accounts.offline') : undefined}
        onPress={saveDetails}
      />
    </>
  );

  return (
    <Screen title={t('profile.details.title')} footer={footer}>
      <Card style={styles.fields}>
        <NameField control={control} name="name" />
        <Controller
          control={control}
          name="birthday"
          render={({ field: { value, onChange } }) => (
            <BirthdayField
              label={t('accounts.birthday.label')}
              hint={getBirthdayHint()}
              value={value}
              onChange={onChange}
              isRemovable={!birthday}
              isLocked={nextEditAt !== undefined}
            />
          )}
        />
      </Card>
      <Card>
        <Controller
          control={control}
          name="dietaryPrefs"
          render={({ field }) => <DietaryField value={field.value} onChange={field.onChange} />}
        />
      </Card>
      <DiscardDialog subject="changes" hasChanges={formState.isDirty && !saving.isSuccess} />
    </Screen>
  );
}

export function EditProfileScreen() {
  const member = useMember();
  return member ? <DetailsEditor member={member} /> : null;
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });
