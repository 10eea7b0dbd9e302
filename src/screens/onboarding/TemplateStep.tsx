import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FilePlus from 'lucide-react-native/icons/file-plus';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/ui/AppPressable';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Checkbox } from '../../components/ui/Checkbox';
import { IconCircle } from '../../components/ui/IconCircle';
import { LIST_TEMPLATES } from '../../constants/listTemplates';
import type { ListTemplate } from '../../constants/templates/defineItems';
import { colors, radii, shadows } from '../../constants/theme';
import { OnboardingLayout } from './OnboardingLayout';

const TEMPLATE_ICONS: Record<string, LucideIcon> = {
  'general-building': Building2,
  snagging: ClipboardCheck,
  'safety-walk': HardHat,
};

const BLANK_OPTION = { id: 'blank', name: 'Start blank', description: 'Build your own lists' };

interface TemplateStepProps {
  template: ListTemplate | null;
  onChange: (template: ListTemplate | null) => void;
  onContinue: () => void;
  onRestore: () => void;
}

export function TemplateStep({ template, onChange, onContinue, onRestore }: TemplateStepProps): ReactElement {
  return (
    <OnboardingLayout
      stepNumber={1}
      title="What kind of walk do you do?"
      introduction="We’ll set up your areas, statuses, owners and categories. You can change them any time."
      actions={<Button label="Continue" onPress={onContinue} />}
    >
      <View role="radiogroup" aria-label="List template" style={styles.options}>
        {[...LIST_TEMPLATES, null].map((option) => {
          const { id, name, description } = option ?? BLANK_OPTION;
          const isSelected = option === template;
          return (
            <AppPressable
              key={id}
              role="radio"
              label={name}
              accessibilityHint={description}
              aria-checked={isSelected}
              onPress={() => onChange(option)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <IconCircle icon={TEMPLATE_ICONS[id] ?? FilePlus} />
              <View style={styles.texts}>
                <AppText variant="bodyBold">{name}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {description}
                </AppText>
              </View>
              <Checkbox isChecked={isSelected} isRound />
            </AppPressable>
          );
        })}
      </View>
      <Button label="New phone? Restore a backup" variant="ghost" onPress={onRestore} />
    </OnboardingLayout>
  );
}

const styles = StyleSheet.create({
  options: { gap: 12 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTintLight },
  texts: { flex: 1 },
});
