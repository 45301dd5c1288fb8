import { AccountOverview } from '@/components/account/AccountOverview';
import { Screen } from '@/components/ui/Screen';

export function AccountScreen() {
  return (
    <Screen title="Profile">
      <AccountOverview />
    </Screen>
  );
}
