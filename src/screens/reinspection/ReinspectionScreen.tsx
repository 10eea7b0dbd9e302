import type { ReactElement } from 'react';

import { RecordScreenBoundary } from '../../components/findings/RecordScreenBoundary';
import { useWalkItems } from '../../hooks/useReinspection';
import type { RootScreenProps } from '../../navigation/routes';
import { ReinspectionWalk } from './ReinspectionWalk';

export function ReinspectionScreen({ route }: RootScreenProps<'Reinspection'>): ReactElement {
  const { visitId } = route.params;
  return (
    <RecordScreenBoundary query={useWalkItems(visitId)} recordName="visit">
      {(items) => <ReinspectionWalk visitId={visitId} items={items} />}
    </RecordScreenBoundary>
  );
}
