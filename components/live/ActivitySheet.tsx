import BottomSheet from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { SheetBackground, SheetHandle } from '@/components/ui/Sheet';
import { useTheme } from '@/context/ThemeContext';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useSessionActivity } from '@/hooks/useSessionActivity';
import { ActivityList } from './ActivityList';
import { ActivityTabs } from './ActivityTabs';
import { QuestionComposer } from './QuestionComposer';

/** The handle and the tabs. */
export const COLLAPSED_SHEET_HEIGHT = 68;
const SNAP_POINTS = [COLLAPSED_SHEET_HEIGHT, '100%'];

/** Q&A, polls and feedback in a sheet that fills its parent, or collapses to its tabs. */
export function ActivitySheet({ session }: { session: ApiSchema<'Session'> }) {
  const { tw } = useTheme();
  const sheetRef = useRef<BottomSheet>(null);
  const expandSheet = () => sheetRef.current?.expand();
  const activity = useSessionActivity(session, expandSheet);
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <BottomSheet
      ref={sheetRef}
      index={1}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enableOverDrag={false}
      // Only the handle drags, which leaves the list its scrolling and pull to refresh.
      enableContentPanningGesture={false}
      // Otherwise iOS treats the whole sheet as one element and hides its controls.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      {!isKeyboardVisible && (
        <View style={tw`px-5`}>
          <ActivityTabs activity={activity} onPress={expandSheet} />
        </View>
      )}
      <ActivityList key={activity.tab} activity={activity} />
      {activity.tab === 'questions' && (
        <View style={tw`border-t border-outlineVariant px-5 py-3`}>
          <QuestionComposer session={session} />
        </View>
      )}
    </BottomSheet>
  );
}
