import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AccountActions } from '@/components/accounts/AccountActions';
import { BalanceTiles } from '@/components/accounts/BalanceTiles';
import { GuestCard } from '@/components/accounts/GuestCard';
import { HelpLinks } from '@/components/accounts/HelpLinks';
import { LanguageRow } from '@/components/accounts/LanguageRow';
import { MemberLinks } from '@/components/accounts/MemberLinks';
import { ProfileHeader } from '@/components/accounts/ProfileHeader';
import { RowSection } from '@/components/accounts/RowSection';
import { SettingsSections } from '@/components/accounts/SettingsSections';
import { SignInMethods } from '@/components/accounts/SignInMethods';
import { StaffQueueLink } from '@/components/accounts/StaffQueueLink';
import { Screen } from '@/components/common/Screen';
import { spacing } from '@/constants/theme';
import type { Member } from '@/domain/accounts/types';
import { useMember, useStaffStoreId } from '@/hooks/common/useSession';

function GuestSections() {
  const { t } = useTranslation();
  return (
    <>
      <GuestCard />
      <RowSection title={t('profile.sections.settings')}>
        <LanguageRow />
      </RowSection>
      <HelpLinks />
    </>
  );
}

function MemberSections({ member }: { member: Member }) {
  const staffStoreId = useStaffStoreId();
  return (
    <>
      {staffStoreId ? <StaffQueueLink storeId={staffStoreId} /> : null}
      <BalanceTiles member={member} />
      <MemberLinks />
      <SettingsSections member={member} />
      <SignInMethods member={member} />
      <HelpLinks />
      <AccountActions />
    </>
  );
}

export function ProfileScreen() {
  const member = useMember();
  return (
    <Screen
      // Signing in or out starts again at the top.
      key={member?.id}
      header={<ProfileHeader member={member} />}
      statusBarStyle="light"
      contentStyle={styles.content}
    >
      {member ? <MemberSections member={member} /> : <GuestSections />}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.lg } });
