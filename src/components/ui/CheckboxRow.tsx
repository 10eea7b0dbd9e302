import type { ReactElement } from 'react';

import { Checkbox } from './Checkbox';
import { RowLayout, type RowContentProps } from './RowLayout';

interface CheckboxRowProps extends RowContentProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...content }: CheckboxRowProps): ReactElement {
  return (
    <RowLayout
      {...content}
      role="checkbox"
      isChecked={isChecked}
      onPress={() => onChange(!isChecked)}
      leading={<Checkbox isChecked={isChecked} />}
    />
  );
}
