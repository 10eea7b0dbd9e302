import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Checkbox } from '../../components/ui/Checkbox';
import { RowGroup } from '../../components/ui/RowGroup';
import { RowLayout } from '../../components/ui/RowLayout';
import { Sheet } from '../../components/ui/Sheet';
import { LIST_KIND_LABELS } from '../../constants/listKindLabels';
import { LIST_TEMPLATES } from '../../constants/listTemplates';
import type { ListTemplate, TemplateItem } from '../../constants/templates/defineItems';
import { formatCount } from '../../domain/formatQuantities';
import { getItemsOfKind } from '../../domain/lists/listItemDetails';
import { getMissingItems } from '../../domain/lists/planTemplate';
import { LIST_KINDS, type ListItem } from '../../domain/records';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useToast } from '../../hooks/useToast';
import { applyListTemplate } from '../../services/lists/applyListTemplate';

interface ApplyTemplateSheetProps {
  listItems: readonly ListItem[];
  onPhrasesChange: () => void;
  onClose: () => void;
}

function describeAdditions(missingItems: readonly TemplateItem[]): string {
  const counts = LIST_KINDS.flatMap((kind) => {
    const { singular, plural } = LIST_KIND_LABELS[kind];
    const itemCount = getItemsOfKind(missingItems, kind).length;
    return itemCount === 0 ? [] : [formatCount(itemCount, singular, plural)];
  });
  return counts.length === 0 ? 'You have all of it already' : `Adds ${counts.join(', ')}`;
}

export function ApplyTemplateSheet({
  listItems,
  onPhrasesChange,
  onClose,
}: ApplyTemplateSheetProps): ReactElement {
  const { showToast } = useToast();
  const [selectedTemplate, setSelectedTemplate] = useState<ListTemplate | null>(null);
  const application = useServiceMutation(applyListTemplate, {
    onSuccess: (addedCount) => {
      showToast({ message: `${formatCount(addedCount, 'item')} added`, tone: 'success' });
      onPhrasesChange();
      onClose();
    },
  });

  const footer = (
    <Button
      label="Apply"
      disabled={selectedTemplate === null}
      isLoading={application.isPending}
      onPress={() => {
        if (selectedTemplate) application.mutate(selectedTemplate);
      }}
    />
  );

  return (
    <Sheet title="Apply template" footer={footer} onClose={onClose}>
      <AppText color="textSecondary">
        A template adds what your lists are missing. Nothing you already have changes.
      </AppText>
      <RowGroup>
        {LIST_TEMPLATES.map((template) => {
          const missingItems = getMissingItems(template.items, listItems);
          const isSelected = template === selectedTemplate;
          return (
            <RowLayout
              key={template.id}
              role="radio"
              label={template.name}
              description={describeAdditions(missingItems)}
              disabled={missingItems.length === 0}
              isChecked={isSelected}
              onPress={() => setSelectedTemplate(template)}
              trailing={<Checkbox isChecked={isSelected} isRound />}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
