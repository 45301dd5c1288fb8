import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useTheme } from '@/context/ThemeContext';

/** On a failing network the retries outlast any gesture; they continue without the spinner. */
const MAX_SPINNER_TIME_MS = 8000;

/** Props for a RefreshControl that refetches every query in use. */
export function usePullToRefresh(): RefreshControlProps {
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
    async onRefresh() {
      setIsRefreshing(true);
      const timer = setTimeout(() => setIsRefreshing(false), MAX_SPINNER_TIME_MS);
      await queryClient.refetchQueries({ type: 'active' });
      clearTimeout(timer);
      setIsRefreshing(false);
    },
  };
}
