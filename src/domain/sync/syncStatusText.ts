import { formatCount, formatNumber } from '../formatQuantities';
import { SYNC_PROBLEM_MESSAGES } from './cloudErrors';
import type { SyncStatus } from './syncStatus';

export function getSyncTitle(status: SyncStatus): string {
  const pendingCount = status.outgoingCount + status.incomingCount;
  switch (status.type) {
    case 'notConfigured':
      return 'Sync isn’t set up';
    case 'off':
      return 'Sync is off';
    case 'paused':
      return 'Paused because Pro has ended';
    case 'updateRequired':
      return 'Update Snagwren to keep syncing';
    case 'syncing':
      return pendingCount === 0 ? 'Syncing…' : `Syncing ${formatCount(pendingCount, 'item')}`;
    case 'waitingForDevice':
      return 'Waiting for another device';
    case 'upToDate':
      return 'Up to date';
    default:
      return SYNC_PROBLEM_MESSAGES[status.type];
  }
}

/** What the status means for the user's work, and what to do next. */
export function getSyncDetail(status: SyncStatus, providerName: string): string {
  const details: Record<SyncStatus['type'], string> = {
    notConfigured:
      'This version of Snagwren was built without cloud storage. Use a backup to move your work to another phone.',
    off: `Keep the same visits, findings and photos on all your devices, through your own ${providerName}.`,
    paused: `Nothing has been deleted, here or in ${providerName}. Sync carries on when you renew.`,
    updateRequired: 'Another device has a newer version. Its changes are kept, and appear once you update.',
    syncing: 'You can keep working. Photos and voice notes follow their findings.',
    waitingForDevice: `Everything on this phone has been handed to ${providerName}. Open Snagwren on your other device so that it can send the rest.`,
    upToDate: `Everything on this phone has been handed to ${providerName}.`,
    signedOut: `Your work is safe on this phone. It syncs once you’re signed in to ${providerName}.`,
    unreachable: 'Your work is safe on this phone. It syncs by itself when you’re back online.',
    storageFull: `Your work is safe on this phone. Free up space in ${providerName} to send the rest.`,
    phoneFull: 'Downloads are on hold, so that you can still capture. Free up some space to get the rest.',
    accountChanged: `This ${providerName} account doesn’t hold the work you synced before. Nothing is uploaded until you agree.`,
    failed: 'Your work is safe on this phone. Snagwren will try again shortly.',
  };
  return details[status.type];
}

export function getTrashedNotice(trashedCount: number): string {
  return trashedCount === 1
    ? '1 restored finding had been deleted since your backup. It’s in Recently deleted.'
    : `${formatNumber(trashedCount)} restored findings had been deleted since your backup. They’re in Recently deleted.`;
}

export function getDamagedNotice(damagedCount: number): string {
  return `${formatCount(damagedCount, 'change')} from another device couldn’t be read. Everything else syncs as usual.`;
}

/** Returns the line for the strip on Visits, or null when nothing needs the user's attention. */
export function getAttentionMessage(status: SyncStatus): string | null {
  const { type, outgoingCount, trashedCount, damagedCount } = status;
  if (type === 'off' || type === 'notConfigured') return null;
  if (trashedCount > 0) return getTrashedNotice(trashedCount);
  if (type === 'paused') return 'Sync is paused because Pro has ended';
  if (type === 'updateRequired') return getSyncTitle(status);
  if (type === 'syncing' || type === 'waitingForDevice' || type === 'upToDate') {
    return damagedCount > 0 ? getDamagedNotice(damagedCount) : null;
  }
  // Being offline is normal on site, and matters only once there is something to send.
  if (type === 'unreachable') {
    return outgoingCount > 0 ? `${formatCount(outgoingCount, 'item')} waiting for a connection` : null;
  }
  return SYNC_PROBLEM_MESSAGES[type];
}

export function getDownloadingWarning(photoCount: number): string {
  return `${formatCount(photoCount, 'photo is', 'photos are')} still downloading. Generate the report again once sync has finished.`;
}
