import type { PropsWithChildren } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

/** A scrolling page body with the gutter, card spacing and pull to refresh. */
export function ScrollContent({ children }: PropsWithChildren) {
  const { tw } = useTheme();
  return (
    <ScrollView
      contentContainerStyle={tw`grow gap-3 px-5 pb-6`}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...usePullToRefresh()} />}
    >
      {children}
    </ScrollView>
  );
}
