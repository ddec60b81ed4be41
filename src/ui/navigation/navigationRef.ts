import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

/** Navigates from code that outlives a screen or is shared by many, such as a toast action or a list row. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
