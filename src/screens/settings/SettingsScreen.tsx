import type { ReactElement } from 'react';

import { LargeTitleHeader } from '../../components/ui/LargeTitleHeader';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { AboutRow } from './AboutRow';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <LargeTitleHeader title="Settings" />
      <ScrollBody>
        <RowGroup title="Your work">
          <></>
        </RowGroup>
        <RowGroup title="Your data">
          <></>
        </RowGroup>
        <RowGroup title="Snagwren">
          <AboutRow />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
