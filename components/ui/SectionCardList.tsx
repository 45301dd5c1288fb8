import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { createSectionRows } from '@/utils/sections';
import { CardList } from './CardList';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { SectionLabel } from './SectionLabel';

interface SectionCardListProps<Item> extends Pick<
  FlashListProps<Item>,
  'onEndReached' | 'ListFooterComponent'
> {
  items: Item[];
  getSectionLabel(item: Item): string;
  renderItem(item: Item): ReactElement;
  emptyState: EmptyStateProps;
}

/** Cards grouped under section labels. */
export function SectionCardList<Item extends { id: string }>({
  items,
  getSectionLabel,
  renderItem,
  emptyState,
  ...listProps
}: SectionCardListProps<Item>) {
  return (
    <CardList
      data={createSectionRows(items, getSectionLabel)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item: row }) =>
        row.type === 'header' ? <SectionLabel>{row.label}</SectionLabel> : renderItem(row.item)
      }
      ListEmptyComponent={<EmptyState {...emptyState} />}
      {...listProps}
    />
  );
}
