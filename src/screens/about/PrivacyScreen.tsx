import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { spacing } from '../../constants/theme';

const PRIVACY_SECTIONS = [
  {
    title: 'We never see your work',
    text: 'Snagwren has no account, servers, analytics or advertising. Your visits, photos, voice notes and lists are stored on this phone. It doesn’t ask for your location.',
  },
  {
    title: 'Voice notes',
    text: 'Your phone turns speech into text by itself. If it can’t, the note stays as audio. Nothing is sent away to be transcribed.',
  },
  {
    title: 'Sync',
    text: 'Sync is off until you turn it on. It then copies your work, with photos and voice notes, to your own iCloud or Google Drive, under Apple’s or Google’s terms.',
  },
  {
    title: 'Reports and backups',
    text: 'They go only where you send them. They aren’t encrypted, so anyone who has the file can read it.',
  },
  {
    title: 'Your phone’s own backups',
    text: 'An iPhone’s iCloud or computer backup can include Snagwren’s data. Android’s cloud backup doesn’t.',
  },
  {
    title: 'App Lock and purchases',
    text: 'Your phone checks your face, fingerprint or passcode, and Snagwren learns only whether it matched. App Lock hides the app; it doesn’t add encryption. Your app store handles payment.',
  },
  {
    title: 'Deleting',
    text: 'A deleted finding or visit stays in Recently deleted for 30 days and is then erased from this phone. Removing the app erases your work from this phone, but not from backups or your cloud storage.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Privacy" />
      <ScrollBody>
        {PRIVACY_SECTIONS.map(({ title, text }) => (
          <Card key={title} style={styles.section}>
            <AppText role="heading" variant="bodyBold">
              {title}
            </AppText>
            <AppText color="textSecondary">{text}</AppText>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
