import { useKeepAwake } from 'expo-keep-awake';
import { AppButton } from '@/components/buttons/AppButton';
import { ScanCodeImage } from '@/components/scan/ScanCodeImage';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/Skeleton';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { StackScreenProps } from '@/navigators/types';
import { useReissueScanCode, useScanCode } from '@/services/scan';
import { requestConfirmation } from '@/store/confirmation';
import { showToast } from '@/utils/toast';

const TEXTS_BY_TYPE = {
  event: {
    label: 'Check-in code',
    instruction: 'Scan with Conclave to check in.',
  },
  session: {
    label: 'Door code',
    instruction: 'Scan with Conclave, from 15 minutes before the start.',
  },
  challenge: { label: 'Challenge code', instruction: 'Scan with Conclave to earn the points.' },
};

/** Shows an event's, session's or challenge's code for attendees to scan. */
export function ScanCodeScreen({ route }: StackScreenProps<'ScanCode'>) {
  const { tw } = useTheme();
  const isOnline = useIsOnline();
  const query = useScanCode(route.params);
  const reissueCode = useReissueScanCode(route.params);
  const { label, instruction } = TEXTS_BY_TYPE[route.params.type];
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  async function confirmReissue() {
    const isConfirmed = await requestConfirmation({
      title: 'Reissue this code?',
      message: 'Signs and posters with the current code stop working. Past scans still count.',
      confirmLabel: 'Reissue',
      isDestructive: true,
    });
    if (isConfirmed)
      reissueCode.mutate(undefined, { onSuccess: () => showToast('success', 'New code issued') });
  }

  const skeleton = (
    <SkeletonGroup>
      <SkeletonBlock classes="h-120 rounded-[28px]" />
    </SkeletonGroup>
  );
  return (
    <Screen title={label}>
      <QueryContent query={query} skeleton={skeleton}>
        {({ code }) => (
          <ScrollContent>
            <Card style={tw`gap-2 rounded-[28px] px-5 py-6`}>
              <AppText variant="title" role="heading" style={tw`text-center`}>
                {route.params.name}
              </AppText>
              <AppText color="onSurfaceVariant" style={tw`mb-2 text-center`}>
                {instruction}
              </AppText>
              <ScanCodeImage code={code} label={label} maxSize={480} />
            </Card>
            <AppButton
              variant="neutral"
              icon="refresh-outline"
              label="Reissue code"
              isPending={reissueCode.isPending}
              isDisabled={!isOnline}
              onPress={confirmReissue}
            />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
