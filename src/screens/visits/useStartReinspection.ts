import type { UseMutationResult } from '@tanstack/react-query';

import type { Visit } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { startReinspection } from '../../services/reinspection/startReinspection';

/** Starts the re-inspection of a visit and opens its walk, with the new visit behind it. */
export function useStartReinspection(): UseMutationResult<Visit, Error, string> {
  const navigation = useAppNavigation();
  return useServiceMutation(startReinspection, {
    errorMessage: 'Couldn’t start the re-inspection. Try again.',
    onSuccess: ({ id: visitId }) =>
      navigation.reset({
        index: 2,
        routes: [
          { name: 'Tabs' },
          { name: 'VisitDetail', params: { visitId } },
          { name: 'Reinspection', params: { visitId } },
        ],
      }),
  });
}
