import { useEffect, useState } from 'react';

import { getUserMessage } from '../../domain/errors';
import type { ReportRequest } from '../../domain/report/reportRequest';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useShareReport } from '../../hooks/useReports';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useToast } from '../../hooks/useToast';
import { runWithWakeLock } from '../../platform/WakeLock';
import { generateReport, type GeneratedReports } from '../../services/report/generateReport';

interface ReportGeneration {
  /** From 0 to 100 while a report is being made, and otherwise null. */
  percent: number | null;
  errorMessage: string | null;
  /** Files that wait for the user: there are several, or something is missing from them. */
  result: GeneratedReports | null;
  startGeneration: (request: ReportRequest) => void;
  /** Cancels the run, or dismisses its result. */
  resetGeneration: () => void;
}

interface Run {
  request: ReportRequest;
  controller: AbortController;
}

export function useReportGeneration(): ReportGeneration {
  const { showToast } = useToast();
  const isLocked = useIsLocked();
  const sharing = useShareReport();
  const [percent, setPercent] = useState(0);
  const [result, setResult] = useState<GeneratedReports | null>(null);

  const generation = useServiceMutation(
    (context, { request, controller: { signal } }: Run) =>
      runWithWakeLock(context.wakeLock, () =>
        generateReport(context, request, {
          signal,
          onProgress(fraction) {
            if (!signal.aborted) setPercent(Math.floor(fraction * 100));
          },
        }),
      ),
    {
      onSuccess(generated, { request, controller }) {
        if (controller.signal.aborted) return;
        const [report] = generated.reports;
        // The share sheet would draw above App Lock.
        if (!report || request.isPerOwner || generated.warnings.length > 0 || isLocked) {
          setResult(generated);
        } else {
          showToast({ message: 'Saved in Reports', tone: 'success' });
          sharing.mutate(report);
        }
      },
      handleError: () => true,
    },
  );

  // Leaving the screen, cancelling and starting again each abort the run before.
  const controller = generation.variables?.controller;
  useEffect(() => () => controller?.abort(), [controller]);

  return {
    percent: generation.isPending ? percent : null,
    errorMessage: generation.error && getUserMessage(generation.error, 'Something went wrong. Try again.'),
    result,
    startGeneration(request) {
      setPercent(0);
      generation.mutate({ request, controller: new AbortController() });
    },
    resetGeneration() {
      generation.reset();
      setResult(null);
    },
  };
}
