import { useState } from 'react';
import type { ApiSchema } from '@/api/types';
import { IconAction } from '@/components/buttons/IconAction';
import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { ConsoleListScreen } from '@/components/console/ConsoleListScreen';
import { ListRow } from '@/components/ui/ListRow';
import { PAGE_KINDS } from '@/constants/content';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { StackScreenProps } from '@/navigators/types';
import { usePages, useSwapPages } from '@/services/pages';
import { getPageMetadata } from '@/utils/pages';

type PageKind = ApiSchema<'PageKind'>;

const TABS = Object.entries(PAGE_KINDS).map(([value, { tabLabel }]) => ({
  value: value as PageKind,
  label: tabLabel,
}));

const EMPTY_MESSAGES: Record<PageKind, string> = {
  page: 'Write a welcome, travel details or anything else members should read.',
  map: 'Add a floor plan. Members on site can zoom it, also offline.',
  attire: 'Tell members on site what to wear each day.',
  guide: 'Recommend food, coffee and errands near the venue.',
};

export function ConsolePagesScreen({ navigation, route }: StackScreenProps<'ConsolePages'>) {
  const { eventId } = route.params;
  const [kind, setKind] = useState<PageKind>('page');
  const isOnline = useIsOnline();
  const query = usePages(eventId);
  const swapPages = useSwapPages(eventId);
  const pages = query.data?.filter((page) => page.kind === kind);
  const { noun, icon, tone } = PAGE_KINDS[kind];

  function renderMoveButton(page: ApiSchema<'ContentPage'>, direction: 'up' | 'down') {
    const { id, title } = page;
    const neighbor = pages?.[pages.indexOf(page) + (direction === 'up' ? -1 : 1)];
    return (
      <IconAction
        icon={`arrow-${direction}`}
        label={`Move ${title} ${direction}`}
        size={20}
        isDisabled={!neighbor || !isOnline || swapPages.isPending}
        onPress={() => neighbor && swapPages.mutate([id, neighbor.id])}
      />
    );
  }

  return (
    <ConsoleListScreen
      title="Pages, maps and guides"
      query={{ ...query, data: pages }}
      header={
        <SegmentedControl
          label="Kind"
          options={TABS}
          value={kind}
          onChange={(value) => setKind(value)}
        />
      }
      renderItem={(page) => (
        <ListRow
          title={page.title}
          subtitle={getPageMetadata(page) || (page.inPersonOnly ? 'In person only' : 'Everyone')}
          action={
            <>
              {renderMoveButton(page, 'up')}
              {renderMoveButton(page, 'down')}
            </>
          }
          onPress={() => navigation.navigate('PageForm', { eventId, kind, pageId: page.id })}
        />
      )}
      emptyState={{ icon, tone, title: `No ${noun}s yet`, message: EMPTY_MESSAGES[kind] }}
      addLabel={`Add ${noun}`}
      onAdd={() => navigation.navigate('PageForm', { eventId, kind })}
    />
  );
}
