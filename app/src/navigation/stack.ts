import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackRoutes } from './types';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** Every screen draws its own header. */
export const BARE = { headerShown: false };
