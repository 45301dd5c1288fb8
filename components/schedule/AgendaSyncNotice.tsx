import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useTheme } from '@/context/ThemeContext';
import { useAgendaSync } from '@/services/agendaSync';
import { formatCount } from '@/utils/text';

export function AgendaSyncNotice() {
  const { tw } = useTheme();
  const { delayedCount } = useAgendaSync();
  if (delayedCount === 0) return null;
  return (
    <View style={tw`px-5 pb-3`}>
      <Notice
        icon="sync-outline"
        message={`${formatCount(delayedCount, 'change')} saved here, waiting to sync`}
      />
    </View>
  );
}
