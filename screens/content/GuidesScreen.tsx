import { useState } from 'react';
import type { ApiSchema } from '@/api/types';
import { PageRow } from '@/components/content/PageRow';
import { SectionCardList } from '@/components/ui/SectionCardList';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SectionTabs } from '@/components/ui/SectionTabs';
import { PAGE_KINDS } from '@/constants/content';
import type { StackScreenProps } from '@/navigators/types';
import { useEvent } from '@/services/events';
import { usePages } from '@/services/pages';
import { useCurrentTime } from '@/store/deviceTime';
import { compareStrings } from '@/utils/collections';
import { formatCalendarDay } from '@/utils/pages';
import { joinMetadata } from '@/utils/text';
import { getDayKey } from '@/utils/time';

const TABS = (['attire', 'guide'] as const).map((value) => ({
  value,
  label: PAGE_KINDS[value].tabLabel,
}));

const EMPTY_TEXTS = {
  attire: { title: 'No dress code yet', message: 'Check back to see what to wear each day.' },
  guide: {
    title: 'No places yet',
    message: 'Check back for food, coffee and errands near the venue.',
  },
};

export function GuidesScreen({ route }: StackScreenProps<'Guides'>) {
  const { eventId } = route.params;
  const [kind, setKind] = useState<'attire' | 'guide'>('attire');
  const today = getDayKey(useCurrentTime(), useEvent(eventId).data?.timeZone ?? 'UTC');

  function getSectionLabel({ day, category }: ApiSchema<'ContentPage'>): string {
    if (kind === 'guide') return category ?? 'Other';
    return day ? joinMetadata(day === today && 'Today', formatCalendarDay(day)) : 'Every day';
  }

  return (
    <Screen title="Guides">
      <SectionTabs options={TABS} value={kind} onChange={setKind} />
      <QueryContent query={usePages(eventId)}>
        {(pages) => (
          <SectionCardList
            key={kind}
            items={pages
              .filter((page) => page.kind === kind)
              .sort((left, right) => compareStrings(left.day ?? '', right.day ?? ''))}
            getSectionLabel={getSectionLabel}
            renderItem={(page) => <PageRow page={page} />}
            emptyState={{ ...PAGE_KINDS[kind], ...EMPTY_TEXTS[kind] }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
