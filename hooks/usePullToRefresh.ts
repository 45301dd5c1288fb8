import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useTheme } from '@/context/ThemeContext';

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
      await queryClient.refetchQueries({ type: 'active' });
      setIsRefreshing(false);
    },
  };
}
