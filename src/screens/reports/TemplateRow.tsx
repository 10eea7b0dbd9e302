import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useState, type ReactElement } from 'react';

import { sortSections } from '../../domain/report/sections';
import { useReportTemplates } from '../../hooks/useReports';
import { ProRow } from './ProRow';
import type { RequestProps } from './RequestProps';
import { TemplateSheet } from './TemplateSheet';

export function TemplateRow({ request, onChange }: RequestProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [appliedId, setAppliedId] = useState<string | null>(null);
  const templates = useReportTemplates();
  const matches = (templates.data ?? []).filter(
    ({ format, sections }) =>
      format === request.format && sortSections(sections).join() === sortSections(request.sections).join(),
  );
  const current = matches.find((template) => template.id === appliedId) ?? matches[0];

  return (
    <>
      <ProRow
        feature="reportTemplates"
        icon={LayoutTemplate}
        label="Section template"
        value={current?.name ?? 'None'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TemplateSheet
          content={request}
          currentId={current?.id ?? null}
          onApply={({ id, sections, format }) => {
            setIsOpen(false);
            setAppliedId(id);
            onChange({ sections, format });
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
