import { ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { AppButton } from '@/components/buttons/AppButton';
import { useTheme } from '@/context/ThemeContext';
import { resolveConfirmation, useConfirmationStore } from '@/store/confirmation';
import { AppText } from './AppText';
import { IconDisc } from './Icon';

/** Shows the confirmation that `requestConfirmation` is waiting on. Mounted once, at the root. */
export function ConfirmationDialog() {
  const { tw } = useTheme();
  const pending = useConfirmationStore((state) => state.pending);
  if (!pending) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = pending;
  return (
    <Dialog
      visible
      onDismiss={() => resolveConfirmation(false)}
      style={tw`mx-0 max-h-full w-[88%] max-w-96 self-center rounded-[28px] border border-outlineVariant`}
    >
      <ScrollView>
        <View role="alertdialog" aria-label={title} style={tw`gap-3 px-6 pb-6`}>
          <View style={tw`self-center`}>
            <IconDisc
              name={isDestructive ? 'warning-outline' : 'help-outline'}
              tone={isDestructive ? 'error' : 'primary'}
              size={56}
            />
          </View>
          <AppText variant="heading" role="heading" style={tw`text-center`}>
            {title}
          </AppText>
          <AppText color="onSurfaceVariant" style={tw`mb-2 text-center`}>
            {message}
          </AppText>
          <AppButton
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => resolveConfirmation(true)}
          />
          <AppButton
            label={cancelLabel}
            variant="neutral"
            onPress={() => resolveConfirmation(false)}
          />
        </View>
      </ScrollView>
    </Dialog>
  );
}
