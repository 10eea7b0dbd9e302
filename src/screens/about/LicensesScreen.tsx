import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Sheet } from '../../components/ui/Sheet';
import LICENSES from '../../constants/licenses.json';
import { colors } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';

export function LicensesScreen(): ReactElement {
  const [openEntry, setOpenEntry] = useState<(typeof LICENSES)[number] | null>(null);
  const bottomInset = useBottomInset();
  return (
    <Screen>
      <ScreenHeader title="Licences" />
      <FlashList
        data={LICENSES}
        keyExtractor={(entry) => entry.name}
        renderItem={({ item }) => (
          <Row label={item.name} description={item.license} onPress={() => setOpenEntry(item)} />
        )}
        style={styles.list}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
      {openEntry && (
        <Sheet title={openEntry.name} onClose={() => setOpenEntry(null)}>
          <AppText variant="caption">{openEntry.paragraphs.join('\n\n')}</AppText>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { backgroundColor: colors.card },
});
