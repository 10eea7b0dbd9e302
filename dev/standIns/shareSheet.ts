import type { ShareRequest, ShareSheet } from '../../src/platform/ShareSheet';

export interface StandInShareSheet extends ShareSheet {
  readonly requests: ShareRequest[];
}

export function createStandInShareSheet(): StandInShareSheet {
  const requests: ShareRequest[] = [];
  return {
    requests,
    async shareFile(request) {
      requests.push(request);
    },
  };
}
