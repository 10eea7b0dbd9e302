import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Chip } from '../../components/ui/Chip';
import type { Priority } from '../../domain/records';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useStores } from '../../hooks/useStores';

export function CriticalToggle({ priority }: { priority: Priority }): ReactElement {
  const context = useServiceContext();
  const { setPriority } = useStores().draft.getState();
  const { mutate: reportWrite } = useServiceMutation((_context, write: Promise<void>) => write);
  const isCritical = priority === 'critical';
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
