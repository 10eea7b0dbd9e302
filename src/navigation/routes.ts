import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PlanFeature } from '../domain/plan';
import type { ListKind } from '../domain/records';

export type TabParamList = {
  Visits: undefined;
  Inbox: undefined;
  Reports: undefined;
  Settings: undefined;
};

/** Every screen above the tabs. None is a native modal, which would draw above the App Lock cover. */
export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  VisitDetail: { visitId: string };
  VisitForm: { visitId: string } | undefined;
  Capture: { visitId: string } | undefined;
  FindingDetail: { findingId: string };
  /** Takes one more photo for a saved finding, or for one of its re-inspection results. */
  AddPhoto: { findingId: string; reinspectionResultId?: string };
  PhotoViewer: { findingId: string; photoId: string };
  Annotate: { source: 'draft' | 'finding'; photoId: string };
  DailyReview: undefined;
  Reinspection: { visitId: string };
  Lists: { kind: ListKind } | undefined;
  ReportBuilder: { visitId: string } | undefined;
  ReportProfile: undefined;
  Paywall: { feature: PlanFeature } | undefined;
  ExportBackup: undefined;
  RestoreBackup: undefined;
  RecentlyDeleted: undefined;
  Sync: undefined;
  About: undefined;
  Privacy: undefined;
  Terms: undefined;
  Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
