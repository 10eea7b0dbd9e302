import type { ReactElement, ReactNode } from 'react';

import { getVisits } from '../../db/queries/visits';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { createVisit } from '../../services/visits/createVisit';
import { OptionSheet } from '../ui/OptionSheet';
import { getVisitSubtitle } from './getVisitSubtitle';

interface VisitPickerSheetProps {
  title: string;
  selectedId: string | null;
  /** The caller closes the sheet. */
  onSelect: (visitId: string) => void;
  onClose: () => void;
  /** Offers to start a visit named by the search text. */
  canCreate?: boolean;
  footer?: ReactNode;
}

export function VisitPickerSheet({
  selectedId,
  canCreate = false,
  ...sheetProps
}: VisitPickerSheetProps): ReactElement | null {
  const { formatRelativeDay } = useDateFormat();
  const visits = useDatabaseQuery({
    queryKey: ['visits'],
    tables: ['visits'],
    query: (connection) => getVisits(connection),
  });
  const creation = useServiceMutation((context, name: string) => createVisit(context, { name }), {
    onSuccess: (visit) => sheetProps.onSelect(visit.id),
  });
  if (visits.isPending) return null;

  return (
    <OptionSheet
      {...sheetProps}
      options={(visits.data ?? []).map((visit) => ({
        value: visit.id,
        label: visit.name,
        description: getVisitSubtitle(visit.site, formatRelativeDay(visit.startedAt)),
      }))}
      selectedValues={selectedId === null ? [] : [selectedId]}
      onCreate={canCreate && !creation.isPending ? creation.mutate : undefined}
      emptyMessage={visits.isError ? 'Couldn’t load your visits.' : 'No visits yet.'}
    />
  );
}
