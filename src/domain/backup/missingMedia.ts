import type { RecordSet } from './format';

export type MediaOwners = Pick<RecordSet, 'visit' | 'finding' | 'photo' | 'voiceNote' | 'reportProfile'>;

export interface MissingFile {
  path: string;
  /** In the user's words: "Photo of #12 in Plot 4". */
  label: string;
}

/** Names each of `paths` by the record that it belongs to. A removed photo or voice note is no loss. */
export function describeMissingFiles(paths: readonly string[], records: MediaOwners): MissingFile[] {
  if (paths.length === 0) return [];
  const visitNames = new Map(records.visit.map(({ id, name }) => [id, name]));
  const findings = new Map(records.finding.map((finding) => [finding.id, finding]));
  const labels = new Map<string | undefined, string>();
  for (const [noun, media] of [
    ['Photo', records.photo],
    ['Voice note', records.voiceNote],
  ] as const) {
    for (const { filePath, findingId, deletedAt } of media) {
      const finding = findings.get(findingId);
      if (!finding || deletedAt !== null) continue;
      const visitName = visitNames.get(finding.visitId) || 'a deleted visit';
      labels.set(filePath, `${noun} of #${finding.sequenceNumber} in ${visitName}`);
    }
  }
  for (const { logo, signature } of records.reportProfile) {
    labels.set(logo?.filePath, 'Report logo').set(signature?.filePath, 'Report signature');
  }
  return paths.flatMap((path) => {
    const label = labels.get(path);
    return label === undefined ? [] : [{ path, label }];
  });
}
