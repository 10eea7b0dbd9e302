import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Chip } from '../../components/ui/Chip';
import type { Priority } from '../../domain/records';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useStores } from '../../hooks/useStores';
import { useQueuedWrite } from './useQueuedWrite';

export function CriticalToggle({ storedPriority }: { storedPriority: Priority }): ReactElement {
  const context = useServiceContext();
  const draftStore = useStores().draft;
  const { setPriority } = draftStore.getState();
  const reportWrite = useQueuedWrite();
  const isCritical = useStore(draftStore, (state) => state.selectedPriority ?? storedPriority) === 'critical';
  return (
    <Chip
      label="Critical"
      role="checkbox"
      icon={TriangleAlert}
      variant={isCritical ? 'critical' : 'dark'}
      isSelected={isCritical}
      onPress={() => reportWrite(setPriority(context, isCritical ? 'normal' : 'critical'))}
    />
  );
}
