import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

/** The root navigator, for code outside the component tree. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
