import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { spacing } from '../../constants/theme';
import { usePermission } from '../../hooks/usePermission';
import type { PermissionName } from '../../platform/Permissions';
import { OnboardingLayout } from './OnboardingLayout';

/** With less room than this at the default text size, the button moves below the explanation. */
const MIN_EXPLANATION_WIDTH = 180;

interface PermissionCardProps {
  name: PermissionName;
  icon: LucideIcon;
  title: string;
  reason: string;
}

const PERMISSIONS: readonly PermissionCardProps[] = [
  { name: 'camera', icon: Camera, title: 'Camera', reason: 'To photograph what you find.' },
  { name: 'microphone', icon: Mic, title: 'Microphone', reason: 'To say a note when your hands are full.' },
  {
    name: 'speech',
    icon: AudioLines,
    title: 'Speech',
    reason: 'To turn voice notes into text, on this phone.',
  },
  {
    name: 'notifications',
    icon: Bell,
    title: 'Notifications',
    reason: 'For reminders and your daily review.',
  },
];

interface PermissionsStepProps {
  onBack?: () => void;
  onFinish: () => void;
  isFinishing: boolean;
}

export function PermissionsStep({ onBack, onFinish, isFinishing }: PermissionsStepProps): ReactElement {
  return (
    <OnboardingLayout
      stepNumber={2}
      title="Get ready for your first walk"
      introduction="Allow what you’ll use and skip the rest. You can change your mind later."
      onBack={onBack}
      actions={<Button label="Get started" isLoading={isFinishing} onPress={onFinish} />}
    >
      {PERMISSIONS.map((permission) => (
        <PermissionCard key={permission.name} {...permission} />
      ))}
    </OnboardingLayout>
  );
}

function PermissionCard({ name, icon, title, reason }: PermissionCardProps): ReactElement {
  const { status, requestPermission } = usePermission(name);
  const { fontScale } = useWindowDimensions();
  const isDenied = status === 'denied';
  return (
    <Card style={styles.card}>
      <View style={[styles.explanation, { flexBasis: MIN_EXPLANATION_WIDTH * fontScale }]}>
        <IconCircle icon={icon} />
        <View style={styles.texts}>
          <AppText variant="bodyBold">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {isDenied ? 'Turned off in your phone’s settings.' : reason}
          </AppText>
        </View>
      </View>
      {status === 'granted' ? (
        <Badge tone="done" label="On" />
      ) : (
        <Button
          variant="secondary"
          label={isDenied ? 'Settings' : 'Allow'}
          accessibilityLabel={isDenied ? `Settings for ${name}` : `Allow ${name}`}
          onPress={requestPermission}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  explanation: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexShrink: 1, gap: 12 },
  texts: { flex: 1 },
});
