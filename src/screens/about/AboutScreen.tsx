import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { version } from '../../../package.json';
import { AppText } from '../../components/ui/AppText';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { WrenMark } from '../../components/ui/WrenMark';
import { colors, radii, spacing } from '../../constants/theme';
import type { RootScreenProps } from '../../navigation/routes';

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScrollBody>
        <View style={styles.identity}>
          <View style={styles.icon}>
            <WrenMark size={68} />
          </View>
          <AppText variant="title">Snagwren</AppText>
          <AppText color="textSecondary">{`Version ${version}`}</AppText>
        </View>
        <RowGroup>
          <Row
            icon={ShieldCheck}
            label="Privacy"
            description="No account, no tracking"
            onPress={() => navigation.navigate('Privacy')}
          />
          <Row
            icon={FileText}
            label="Terms of use"
            description="Subscription and cancelling"
            onPress={() => navigation.navigate('Terms')}
          />
          <Row
            icon={Scale}
            label="Licences"
            description="Libraries and typeface"
            onPress={() => navigation.navigate('Licenses')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  icon: { marginBottom: spacing.sm, padding: 14, borderRadius: radii.sheet, backgroundColor: colors.brand },
});
