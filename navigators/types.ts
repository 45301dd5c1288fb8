import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ContentParamList } from './contentScreens';
import type { CoreParamList } from './coreScreens';
import type { LiveParamList } from './liveScreens';
import type { NetworkingParamList } from './networkingScreens';

export type EventParams = { eventId: string };

export type EventTabParamList = Record<'Home' | 'Schedule' | 'Scan' | 'People' | 'Me', EventParams>;

export type StackParamList = CoreParamList & ContentParamList & NetworkingParamList & LiveParamList;

export type StackNavigation = NativeStackNavigationProp<StackParamList>;

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type EventTabProps<Name extends keyof EventTabParamList> = CompositeScreenProps<
  BottomTabScreenProps<EventTabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

// React Navigation's documented way to type `useNavigation`.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
