import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppButton } from '@/components/buttons/AppButton';
import { SearchField } from '@/components/inputs/SearchField';
import { CardList } from '@/components/ui/CardList';
import { EmptyState, type EmptyStateProps, NoSearchResults } from '@/components/ui/EmptyState';
import { QueryContent, type QueryState } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useTheme } from '@/context/ThemeContext';
import { filterBySearch } from '@/utils/search';
import { createSectionRows, type SectionRow } from '@/utils/sections';

const MIN_SEARCHABLE_ITEM_COUNT = 8;

interface ConsoleListScreenProps<Item> {
  title: string;
  query: QueryState<Item[]>;
  /** Usually a `ListRow` that opens the item's form. */
  renderItem(item: Item): ReactElement;
  /** When set, items are grouped under these labels. */
  getSectionLabel?(item: Item): string;
  /** When set, a long list gets a search field. */
  getSearchText?(item: Item): string;
  emptyState: EmptyStateProps;
  addLabel: string;
  onAdd(): void;
  /** Shown above the first item. */
  header?: ReactElement;
  actions?: ReactNode;
}

/** The frame of every console list: states, search and the add button. */
export function ConsoleListScreen<Item extends { id: string }>({
  title,
  query,
  renderItem,
  getSectionLabel,
  getSearchText,
  emptyState,
  addLabel,
  onAdd,
  header,
  actions,
}: ConsoleListScreenProps<Item>) {
  const { tw } = useTheme();
  const [search, setSearch] = useState('');

  function listRows(items: Item[]): SectionRow<Item>[] {
    const matches = getSearchText ? filterBySearch(items, search, getSearchText) : items;
    return getSectionLabel
      ? createSectionRows(matches, getSectionLabel)
      : matches.map((item) => ({ type: 'item', key: item.id, item }));
  }

  return (
    <Screen
      title={title}
      actions={actions}
      footer={<AppButton size="large" icon="add" label={addLabel} onPress={onAdd} />}
    >
      <QueryContent query={query}>
        {(items) => (
          <>
            {getSearchText && (items.length >= MIN_SEARCHABLE_ITEM_COUNT || search !== '') && (
              <View style={tw`px-5 pb-3`}>
                <SearchField
                  placeholder={`Search ${title.toLowerCase()}`}
                  value={search}
                  onChange={setSearch}
                />
              </View>
            )}
            <CardList
              data={listRows(items)}
              keyExtractor={({ key }) => key}
              getItemType={({ type }) => type}
              renderItem={({ item: row }) =>
                row.type === 'header' ? (
                  <SectionLabel>{row.label}</SectionLabel>
                ) : (
                  renderItem(row.item)
                )
              }
              ListHeaderComponent={header}
              ListEmptyComponent={
                items.length > 0 ? (
                  <NoSearchResults query={search} />
                ) : (
                  <EmptyState {...emptyState} />
                )
              }
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
