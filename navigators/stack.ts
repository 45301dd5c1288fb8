import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackParamList } from './types';

export const Stack = createNativeStackNavigator<StackParamList>();

/** For navigating from outside a screen, such as from a notification. */
export const navigationRef = createNavigationContainerRef<StackParamList>();
