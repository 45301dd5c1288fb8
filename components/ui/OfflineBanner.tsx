import { View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Notice } from './Notice';

export function OfflineBanner() {
  const { tw } = useTheme();
  if (useIsOnline()) return null;
  return (
    <View style={tw`px-5 pb-3`}>
      <Notice
        tone="tertiary"
        icon="cloud-offline-outline"
        title="Offline"
        message="Showing what was saved"
      />
    </View>
  );
}
