import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';

import { OptionSheet, type SheetOption } from '../../components/ui/OptionSheet';
import { Row } from '../../components/ui/Row';

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  label: string;
  options: readonly SheetOption<Value>[];
  /** A value that no option has reads "Custom". */
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows one of a few options, and opens a sheet of them. */
export function ChoiceRow<Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? 'Custom';
  return (
    <>
      <Row icon={icon} label={label} value={valueLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValues={[value]}
          onSelect={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
