import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import MicOff from 'lucide-react-native/icons/mic-off';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { LIST_KIND_LABELS } from '../../constants/listKindLabels';
import type { Tone } from '../../constants/theme';
import { getListField, LIST_KINDS, type Finding, type ListItem, type ListKind } from '../../domain/records';
import { getReviewReasons, type ReviewReason } from '../../domain/review';

export interface ReasonBadge {
  label: string;
  /** What a screen reader announces, when it differs from `label`. */
  description?: string;
  tone: Tone | 'add';
  icon: LucideIcon;
  /** The list whose picker resolves the reason. */
  kind?: ListKind;
}

/** For a finding that was completed by hand, renumbered by sync, or put back in the Inbox by the user. */
const UNREVIEWED_BADGE: ReasonBadge = { label: 'Not reviewed yet', tone: 'info', icon: Eye };

function createBadges(reason: ReviewReason, finding: Finding, listItems: readonly ListItem[]): ReasonBadge[] {
  const getName = (id: string | null): string => listItems.find((item) => item.id === id)?.name ?? '';
  switch (reason.type) {
    case 'transcriptPending':
      return [{ label: 'Waiting for transcript', tone: 'info', icon: Hourglass }];
    case 'transcriptFailed':
      return [{ label: 'Couldn’t transcribe', tone: 'critical', icon: MicOff }];
    case 'automaticDoneStatus':
      return [{ label: `Is it ${getName(finding.statusId)}?`, tone: 'open', icon: Sparkles, kind: 'status' }];
    case 'areaConflict':
      return [
        { label: `Note says ${getName(reason.matchedAreaId)}`, tone: 'open', icon: MapPin, kind: 'area' },
      ];
    case 'missingField':
      return LIST_KINDS.filter((kind) => getListField(kind) === reason.field).map((kind) => {
        const { title, singular } = LIST_KIND_LABELS[kind];
        return { label: title, description: `Add ${singular}`, tone: 'add', icon: Plus, kind };
      });
  }
}

/** Says why a finding is in the Inbox. There is always at least one badge. */
export function getReasonBadges(finding: Finding, listItems: readonly ListItem[]): ReasonBadge[] {
  const reasons = getReviewReasons(finding, listItems);
  if (reasons.length === 0) return [UNREVIEWED_BADGE];
  return reasons.flatMap((reason) => createBadges(reason, finding, listItems));
}
