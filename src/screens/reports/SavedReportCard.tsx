import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/ui/AppPressable';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { IconCircle } from '../../components/ui/IconCircle';
import { spacing } from '../../constants/theme';
import { describeFile, type SavedReport } from '../../domain/report/savedReport';
import { useDateFormat } from '../../hooks/useDateFormat';

const FORMAT_ICONS = { pdf: FileText, docx: FilePenLine, csv: FileSpreadsheet };

interface SavedReportCardProps {
  report: SavedReport;
  onShare: (report: SavedReport) => void;
  onOpenMenu: (report: SavedReport) => void;
}

export function SavedReportCard({ report, onShare, onOpenMenu }: SavedReportCardProps): ReactElement {
  const { formatRelativeDateTime } = useDateFormat();
  const name = report.description === null ? report.title : `${report.title} · ${report.description}`;
  const details = [describeFile(report), formatRelativeDateTime(report.createdAt)];
  return (
    <Card style={styles.card}>
      <AppPressable
        label={[`Share ${name}`, ...details].join(', ')}
        onPress={() => onShare(report)}
        style={styles.content}
      >
        <IconCircle icon={FORMAT_ICONS[report.format]} size={48} />
        <View style={styles.texts}>
          <AppText variant="bodyBold" numberOfLines={3}>
            {name}
          </AppText>
          {details.map((detail) => (
            <AppText key={detail} variant="caption" color="textSecondary">
              {detail}
            </AppText>
          ))}
        </View>
      </AppPressable>
      <IconButton icon={Ellipsis} label={`Options for ${name}`} onPress={() => onOpenMenu(report)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingEnd: spacing.xs, marginBottom: 10 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingEnd: 0 },
  texts: { flex: 1, gap: 2 },
});
