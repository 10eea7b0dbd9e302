import Funnel from 'lucide-react-native/icons/funnel';
import { useState, type ReactElement } from 'react';

import { LIST_KIND_ICONS } from '../../components/lists/listKindIcons';
import { Button } from '../../components/ui/Button';
import { OptionSheet, type SheetOption } from '../../components/ui/OptionSheet';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Sheet } from '../../components/ui/Sheet';
import { formatCount } from '../../domain/formatQuantities';
import { NO_AREA_NAME, NO_OWNER_NAME } from '../../domain/report/reportSource';
import { useListItems } from '../../hooks/useListItems';
import { ProRow } from './ProRow';
import type { RequestProps } from './RequestProps';

const FILTERS = [
  { kind: 'area', field: 'areaIds', label: 'Areas', emptyFieldName: NO_AREA_NAME },
  { kind: 'owner', field: 'ownerIds', label: 'Owners', emptyFieldName: NO_OWNER_NAME },
] as const;

type Filter = (typeof FILTERS)[number];

export function FilterRow({ request, onChange }: RequestProps): ReactElement {
  const listItems = useListItems();
  const [isOpen, setIsOpen] = useState(false);
  const [openFilter, setOpenFilter] = useState<Filter | null>(null);

  function getOptions({ kind, emptyFieldName }: Filter): SheetOption<string | null>[] {
    const items = listItems.filter((item) => item.kind === kind);
    return [
      ...items.map((item) => ({ value: item.id, label: item.name, dotColor: item.color })),
      { value: null, label: emptyFieldName },
    ];
  }

  /** Returns null for a filter that lets everything through. */
  function describeFilter(filter: Filter): string | null {
    const ids = request[filter.field];
    if (ids.length === 0) return null;
    const onlyOption =
      ids.length === 1 ? getOptions(filter).find((option) => option.value === ids[0]) : undefined;
    return onlyOption?.label ?? formatCount(ids.length, filter.kind);
  }

  function toggleId({ field }: Filter, id: string | null): void {
    const ids = request[field];
    onChange({ [field]: ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id] });
  }

  const description = FILTERS.flatMap((filter) => describeFilter(filter) ?? []).join(' · ');
  const buttons = (
    <>
      <Button label="Done" onPress={() => setIsOpen(false)} />
      {description !== '' && (
        <Button
          label="Clear filters"
          variant="ghost"
          onPress={() => onChange({ areaIds: [], ownerIds: [] })}
        />
      )}
    </>
  );
  return (
    <>
      <ProRow
        feature="reportFilters"
        icon={Funnel}
        label="Area and owner"
        value={description || 'All'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Area and owner" onClose={() => setIsOpen(false)} footer={buttons}>
          <RowGroup>
            {FILTERS.map((filter) => (
              <Row
                key={filter.kind}
                icon={LIST_KIND_ICONS[filter.kind]}
                label={filter.label}
                value={describeFilter(filter) ?? 'All'}
                onPress={() => setOpenFilter(filter)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
      {openFilter && (
        <OptionSheet
          isMultiple
          title={openFilter.label}
          options={getOptions(openFilter)}
          selectedValues={request[openFilter.field]}
          onSelect={(id) => toggleId(openFilter, id)}
          onClose={() => setOpenFilter(null)}
        />
      )}
    </>
  );
}
