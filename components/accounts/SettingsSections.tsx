import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { SwitchRow } from '@/components/common/SwitchRow';
import type { Member } from '@/domain/accounts/types';
import { useUpdateSettings } from '@/hooks/accounts/useMemberUpdates';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { usePermission } from '@/hooks/common/usePermission';

import { LanguageRow } from './LanguageRow';
import { RowSection } from './RowSection';

interface SettingSwitchProps {
  member: Member;
  setting: 'locationEnabled' | 'pushOrders' | 'pushPromos';
  icon: IconName;
}

function SettingSwitch({ member, setting, icon }: SettingSwitchProps) {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings(member);
  const isOffline = useIsOffline();
  return (
    <SwitchRow
      icon={icon}
      title={t(`profile.settings.${setting}.title`)}
      subtitle={t(isOffline ? 'profile.settings.offline' : `profile.settings.${setting}.subtitle`)}
      value={member[setting]}
      isDisabled={isOffline}
      onValueChange={(isEnabled) => updateSettings({ [setting]: isEnabled })}
    />
  );
}

/** Profile never shows a permission prompt: Stores and the first order do. */
function PermissionDeniedNotice({ permission }: { permission: 'location' | 'push' }) {
  const { t } = useTranslation();
  const { state, openSettings } = usePermission(permission);
  if (state !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      message={t(`profile.settings.denied.${permission}`)}
      actionLabel={t('common.openSettings')}
      onActionPress={() => void openSettings()}
    />
  );
}

export function SettingsSections({ member }: { member: Member }) {
  const { t } = useTranslation();
  const isPushEnabled = member.pushOrders || member.pushPromos;
  return (
    <>
      <RowSection
        title={t('profile.sections.settings')}
        notice={member.locationEnabled && <PermissionDeniedNotice permission="location" />}
      >
        <LanguageRow />
        <SettingSwitch member={member} setting="locationEnabled" icon="location" />
      </RowSection>
      <RowSection
        title={t('profile.sections.notifications')}
        notice={isPushEnabled && <PermissionDeniedNotice permission="push" />}
      >
        <SettingSwitch member={member} setting="pushOrders" icon="notifications" />
        <SettingSwitch member={member} setting="pushPromos" icon="pricetag" />
      </RowSection>
    </>
  );
}
