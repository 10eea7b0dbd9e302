import type { ReactElement } from 'react';

import { PolicyLayout } from './PolicyLayout';

const PRIVACY_SECTIONS = [
  {
    heading: 'We never see your work',
    text: 'Snagwren has no account, servers, analytics or advertising. Your visits, photos, voice notes and lists are stored on this phone. It doesn’t ask for your location.',
  },
  {
    heading: 'Voice notes',
    text: 'Your phone turns speech into text by itself. If it can’t, the note stays as audio. Nothing is sent away to be transcribed.',
  },
  {
    heading: 'Sync',
    text: 'Sync is off until you turn it on. It then copies your work, with photos and voice notes, to your own iCloud or Google Drive, under Apple’s or Google’s terms.',
  },
  {
    heading: 'Reports and backups',
    text: 'They go only where you send them. They aren’t encrypted, so anyone who has the file can read it.',
  },
  {
    heading: 'Your phone’s own backups',
    text: 'An iPhone’s iCloud or computer backup can include Snagwren’s data. Android’s cloud backup doesn’t.',
  },
  {
    heading: 'App Lock and purchases',
    text: 'Your phone checks your face, fingerprint or passcode, and Snagwren learns only whether it matched. App Lock hides the app; it doesn’t add encryption. Your app store handles payment.',
  },
  {
    heading: 'Deleting',
    text: 'A deleted finding or visit stays in Recently deleted for 30 days and is then erased from this phone. Removing the app erases your work from this phone, but not from backups or your cloud storage.',
  },
];

export function PrivacyScreen(): ReactElement {
  return <PolicyLayout title="Privacy" sections={PRIVACY_SECTIONS} />;
}
