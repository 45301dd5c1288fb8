import Constants from 'expo-constants';
import { NotificationSettings } from '@/components/account/NotificationSettings';
import { AppButton } from '@/components/buttons/AppButton';
import { type Option, SegmentedControl } from '@/components/buttons/SegmentedControl';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useTheme } from '@/context/ThemeContext';
import { useSignOut } from '@/hooks/useSignOut';
import type { StackScreenProps } from '@/navigators/types';
import { openOrganizationLink } from '@/services/organization';
import { type Appearance, setAppearance, useSettingsStore } from '@/store/settings';

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const ORGANIZATION_LINKS = [
  { link: 'support', title: 'Contact support', icon: 'mail-outline' },
  { link: 'terms', title: 'Terms', icon: 'document-text-outline' },
  { link: 'privacy', title: 'Privacy Policy', icon: 'lock-closed-outline' },
] as const;

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>) {
  const { tw } = useTheme();
  const appearance = useSettingsStore((state) => state.appearance);
  const { confirmSignOut, isPending } = useSignOut();
  return (
    <Screen title="Settings">
      <ScrollContent>
        <SectionLabel>Appearance</SectionLabel>
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
        />

        <SectionLabel>Notifications</SectionLabel>
        <NotificationSettings />

        <SectionLabel>Privacy</SectionLabel>
        <ListRow
          icon="ban-outline"
          tone="error"
          title="Blocked members"
          onPress={() => navigation.navigate('BlockedMembers')}
        />

        <SectionLabel>About</SectionLabel>
        {ORGANIZATION_LINKS.map(({ link, ...row }) => (
          <ListRow
            key={link}
            {...row}
            tone="secondary"
            trailingIcon="open-outline"
            onPress={() => void openOrganizationLink(link)}
          />
        ))}

        <AppButton
          variant="destructive"
          icon="log-out-outline"
          label="Sign out"
          isPending={isPending}
          onPress={confirmSignOut}
          style={tw`mt-3`}
        />
        <AppText variant="metadata" style={tw`text-center`}>
          Conclave {Constants.expoConfig?.version}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
