import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '../../components/ui/ActionSheet';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Checkbox } from '../../components/ui/Checkbox';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { IconButton } from '../../components/ui/IconButton';
import { RowLayout } from '../../components/ui/RowLayout';
import { Sheet } from '../../components/ui/Sheet';
import { colors, spacing } from '../../constants/theme';
import type { ReportTemplate } from '../../domain/records';
import { describeTemplate } from '../../domain/report/describeReport';
import { useReportTemplates } from '../../hooks/useReports';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import {
  createReportTemplate,
  deleteReportTemplate,
  renameReportTemplate,
  type TemplateContent,
} from '../../services/report/reportTemplates';
import { TemplateNameSheet } from './TemplateNameSheet';

interface TemplateSheetProps {
  /** What "Save as a template" stores. */
  content: TemplateContent;
  currentId: string | null;
  onApply: (template: ReportTemplate) => void;
  onClose: () => void;
}

type Step = { type: 'create' } | { type: 'menu' | 'rename' | 'delete'; template: ReportTemplate };

export function TemplateSheet({ content, currentId, onApply, onClose }: TemplateSheetProps): ReactElement {
  const { data: templates = [], isError } = useReportTemplates();
  const [step, setStep] = useState<Step | null>(null);
  const closeStep = (): void => setStep(null);
  const deletion = useServiceMutation(deleteReportTemplate, {
    onSuccess: closeStep,
    errorMessage: 'Couldn’t delete the template. Try again.',
  });
  const saveButton = (
    <Button
      label="Save as a template"
      icon={Plus}
      variant="secondary"
      onPress={() => setStep({ type: 'create' })}
    />
  );

  return (
    <>
      <Sheet title="Section templates" layout="rows" onClose={onClose} footer={saveButton}>
        {templates.length === 0 && (
          <AppText color="textSecondary" style={styles.empty}>
            {isError
              ? 'Couldn’t load your templates.'
              : 'No templates yet. Save the sections and format you chose, to use them again in one tap.'}
          </AppText>
        )}
        {templates.map((template) => (
          <View key={template.id} style={styles.row}>
            <View style={styles.choice}>
              <RowLayout
                isInSheet
                role="radio"
                label={template.name}
                description={describeTemplate(template)}
                isChecked={template.id === currentId}
                leading={<Checkbox isChecked={template.id === currentId} isRound />}
                onPress={() => onApply(template)}
              />
            </View>
            <IconButton
              icon={Ellipsis}
              label={`Options for ${template.name}`}
              onPress={() => setStep({ type: 'menu', template })}
            />
          </View>
        ))}
      </Sheet>
      {step?.type === 'create' && (
        <TemplateNameSheet
          title="New template"
          initialName=""
          content={content}
          saveName={(context, name) => createReportTemplate(context, name, content)}
          onClose={closeStep}
        />
      )}
      {step?.type === 'menu' && (
        <ActionSheet
          title={step.template.name}
          actions={[
            { label: 'Rename', icon: Pencil, onPress: () => setStep({ ...step, type: 'rename' }) },
            {
              label: 'Delete',
              icon: Trash2,
              isDestructive: true,
              onPress: () => setStep({ ...step, type: 'delete' }),
            },
          ]}
          onClose={closeStep}
        />
      )}
      {step?.type === 'rename' && (
        <TemplateNameSheet
          title="Rename template"
          initialName={step.template.name}
          content={step.template}
          saveName={(context, name) => renameReportTemplate(context, step.template.id, name)}
          onClose={closeStep}
        />
      )}
      {step?.type === 'delete' && (
        <ConfirmSheet
          isDestructive
          title={`Delete “${step.template.name}”?`}
          message="Reports that you made with it are kept."
          confirmLabel="Delete template"
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate(step.template.id)}
          onClose={closeStep}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.surfaceMuted,
  },
  // Overlays the choice's own top border on the row's.
  choice: { flex: 1, marginTop: -1 },
});
