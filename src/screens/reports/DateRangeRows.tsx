import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactElement } from 'react';

import { Row } from '../../components/ui/Row';
import { formatLongDate } from '../../domain/formatDates';
import { formatDateRange, getDateRangePresets, moveRangeEnd } from '../../domain/report/dateRanges';
import type { DateRange } from '../../domain/report/reportRequest';
import { useServiceContext } from '../../hooks/useServiceContext';
import { ChoiceRow } from './ChoiceRow';

const ENDS = [
  { field: 'startsAt', label: 'From', icon: CalendarArrowUp },
  { field: 'endsAt', label: 'To', icon: CalendarArrowDown },
] as const;

export function DateRangeRows({
  range,
  onChange,
}: {
  range: DateRange;
  onChange: (range: DateRange) => void;
}): ReactElement {
  const { clock, getLocale, DatePicker } = useServiceContext();
  const [editedEnd, setEditedEnd] = useState<(typeof ENDS)[number] | null>(null);
  const locale = getLocale();
  const presets = getDateRangePresets(clock.getTime());
  const currentPreset = presets.find(
    (preset) => preset.range.startsAt === range.startsAt && preset.range.endsAt === range.endsAt,
  );

  return (
    <>
      <ChoiceRow
        icon={CalendarRange}
        label="Period"
        options={presets.map((preset) => ({
          value: preset.label,
          label: preset.label,
          description: formatDateRange(preset.range, locale),
        }))}
        value={currentPreset?.label ?? ''}
        onChange={(label) => onChange(presets.find((preset) => preset.label === label)?.range ?? range)}
      />
      {ENDS.map((end) => (
        <Row
          key={end.field}
          icon={end.icon}
          label={end.label}
          value={formatLongDate(range[end.field], locale)}
          onPress={() => setEditedEnd(end)}
        />
      ))}
      {editedEnd && (
        <DatePicker
          mode="date"
          title={editedEnd.label}
          value={range[editedEnd.field]}
          onConfirm={(day) => {
            setEditedEnd(null);
            onChange(moveRangeEnd(range, editedEnd.field, day));
          }}
          onCancel={() => setEditedEnd(null)}
        />
      )}
    </>
  );
}
