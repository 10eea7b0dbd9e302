import type { LucideIcon } from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRound from 'lucide-react-native/icons/user-round';

import type { Tone } from '../../constants/theme';
import type { SyncStatusType } from '../../domain/sync/syncStatus';

export const SYNC_APPEARANCE: Record<SyncStatusType, { icon: LucideIcon; tone: Tone }> = {
  notConfigured: { icon: CloudOff, tone: 'info' },
  off: { icon: Cloud, tone: 'info' },
  syncing: { icon: RefreshCw, tone: 'info' },
  waitingForDevice: { icon: CloudDownload, tone: 'info' },
  upToDate: { icon: CloudCheck, tone: 'done' },
  unreachable: { icon: CloudOff, tone: 'info' },
  paused: { icon: CirclePause, tone: 'open' },
  updateRequired: { icon: CircleArrowUp, tone: 'open' },
  signedOut: { icon: UserRound, tone: 'open' },
  accountChanged: { icon: UserRound, tone: 'open' },
  phoneFull: { icon: HardDrive, tone: 'open' },
  storageFull: { icon: CloudAlert, tone: 'critical' },
  failed: { icon: CloudAlert, tone: 'critical' },
};
