import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { QueryBoundary } from '../components/ui/QueryBoundary';
import { colors } from '../constants/theme';
import { useSettings } from '../hooks/useSettings';
import { AboutScreen } from '../screens/about/AboutScreen';
import { LicensesScreen } from '../screens/about/LicensesScreen';
import { PrivacyScreen } from '../screens/about/PrivacyScreen';
import { TermsScreen } from '../screens/about/TermsScreen';
import { AnnotateScreen } from '../screens/annotate/AnnotateScreen';
import { ExportBackupScreen } from '../screens/backup/ExportBackupScreen';
import { RestoreBackupScreen } from '../screens/backup/RestoreBackupScreen';
import { AddPhotoScreen } from '../screens/capture/AddPhotoScreen';
import { CaptureScreen } from '../screens/capture/CaptureScreen';
import { DailyReviewScreen } from '../screens/dailyReview/DailyReviewScreen';
import { FindingDetailScreen } from '../screens/finding/FindingDetailScreen';
import { ListsScreen } from '../screens/lists/ListsScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { ReinspectionScreen } from '../screens/reinspection/ReinspectionScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { ReportProfileScreen } from '../screens/reportProfile/ReportProfileScreen';
import { ReportBuilderScreen } from '../screens/reports/ReportBuilderScreen';
import { VisitDetailScreen } from '../screens/visits/VisitDetailScreen';
import { VisitFormScreen } from '../screens/visits/VisitFormScreen';
import { RecentlyDeletedScreen } from '../screens/trash/RecentlyDeletedScreen';
import { navigationRef } from './navigationRef';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useNotificationTaps } from './useNotificationTaps';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
};

/** A camera screen closes itself, after any picture in progress is stored. */
const CAMERA_OPTIONS = { gestureEnabled: false };

/** For screens that take horizontal drags, which the back swipe of iOS would intercept. */
const DRAGGING_SCREEN_OPTIONS = { gestureEnabled: false, animation: 'fade' } as const;

export function RootNavigator(): ReactElement {
  const settingsQuery = useSettings();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const [isReady, setIsReady] = useState(false);
  useNotificationTaps(isReady);
  return (
    <QueryBoundary query={settingsQuery}>
      {(settings) => (
        <NavigationContainer
          ref={navigationRef}
          onReady={() => setIsReady(true)}
          theme={NAVIGATION_THEME}
          documentTitle={{ enabled: false }}
        >
          <Stack.Navigator
            initialRouteName={settings.isOnboarded ? 'Tabs' : 'Onboarding'}
            screenOptions={{ headerShown: false, animation }}
          >
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
            <Stack.Screen name="VisitForm" component={VisitFormScreen} />
            <Stack.Screen name="FindingDetail" component={FindingDetailScreen} />
            <Stack.Screen name="DailyReview" component={DailyReviewScreen} />
            <Stack.Screen name="Reinspection" component={ReinspectionScreen} />
            <Stack.Screen name="Capture" component={CaptureScreen} options={CAMERA_OPTIONS} />
            <Stack.Screen name="AddPhoto" component={AddPhotoScreen} options={CAMERA_OPTIONS} />
            <Stack.Screen
              name="PhotoViewer"
              component={PhotoViewerScreen}
              options={DRAGGING_SCREEN_OPTIONS}
            />
            <Stack.Screen name="Annotate" component={AnnotateScreen} options={DRAGGING_SCREEN_OPTIONS} />
            <Stack.Screen name="ReportBuilder" component={ReportBuilderScreen} />
            <Stack.Screen name="ReportProfile" component={ReportProfileScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Terms" component={TermsScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
            <Stack.Screen name="Lists" component={ListsScreen} />
            <Stack.Screen name="ExportBackup" component={ExportBackupScreen} />
            <Stack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
            <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
            <Stack.Screen name="Sync" component={SyncScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      )}
    </QueryBoundary>
  );
}
