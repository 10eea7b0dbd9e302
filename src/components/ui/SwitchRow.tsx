import type { ReactElement } from 'react';

import { RowLayout, type RowContentProps } from './RowLayout';
import { Toggle } from './Toggle';

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <RowLayout
      {...content}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<Toggle isOn={isOn} />}
    />
  );
}
