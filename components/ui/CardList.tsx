import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { RefreshControl, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

/** FlashList otherwise keeps the old first row in view when a search or an insert changes the top. */
const NO_POSITION_MAINTENANCE = { disabled: true };

function CardSeparator() {
  const { tw } = useTheme();
  return <View style={tw`h-3`} />;
}

/** A virtualized list with the gutter, card spacing and pull to refresh. */
export function CardList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const { tw } = useTheme();
  return (
    <FlashList
      // Growing centres the empty state.
      contentContainerStyle={tw.style('px-5 pb-6', props.data?.length === 0 && 'grow')}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponentStyle={tw`gap-3 pb-3`}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      refreshControl={<RefreshControl {...usePullToRefresh()} />}
      {...props}
    />
  );
}
