import Cloud from 'lucide-react-native/icons/cloud';
import Files from 'lucide-react-native/icons/files';
import Funnel from 'lucide-react-native/icons/funnel';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { IconCircle } from '../../components/ui/IconCircle';

const PRO_FEATURES = [
  { icon: InfinityIcon, label: 'Unlimited captures' },
  { icon: Funnel, label: 'Reports by date, area or owner' },
  { icon: Files, label: 'Word, CSV and section templates' },
  { icon: Cloud, label: 'Sync through your own cloud storage' },
  { icon: ScanFace, label: 'App Lock' },
];

export function ProFeatureList(): ReactElement[] {
  return PRO_FEATURES.map(({ icon, label }) => (
    <View key={label} style={styles.feature}>
      <IconCircle icon={icon} size={34} />
      <AppText style={styles.label}>{label}</AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  feature: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
