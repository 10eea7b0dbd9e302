import type { ReactElement } from 'react';

import { NotificationBanner } from '../../components/followUp/NotificationBanner';
import { LargeTitleHeader } from '../../components/ui/LargeTitleHeader';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { AboutRow } from './AboutRow';
import { BackupPrompt, BackupRows } from './BackupRows';
import { ListsRow } from './ListsRow';
import { AppLockRow } from './AppLockRow';
import { PlanCard } from './PlanCard';
import { DailyReviewRow, ExactAlarmRow } from './ReminderRows';
import { ReportProfileRow } from './ReportProfileRow';
import { RestorePurchasesRow } from './RestorePurchasesRow';
import { SyncRows } from './SyncRows';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <LargeTitleHeader title="Settings" />
      <ScrollBody>
        <PlanCard />
        <NotificationBanner message="Notifications are off, so reminders and the daily review won’t appear." />
        <BackupPrompt />
        <RowGroup title="Your work">
          <ListsRow />
          <ReportProfileRow />
          <DailyReviewRow />
          <ExactAlarmRow />
        </RowGroup>
        <RowGroup title="Your data">
          <BackupRows />
          <SyncRows />
          <AppLockRow />
        </RowGroup>
        <RowGroup title="Snagwren">
          <RestorePurchasesRow />
          <AboutRow />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
