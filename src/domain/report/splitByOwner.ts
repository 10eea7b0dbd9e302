import { groupBy } from '../groupBy';
import { compareListItems, getIncludedFindings, NO_OWNER_NAME, type ReportSource } from './reportSource';

/** Returns one source for each owner with something to report, and unassigned findings last. */
export function splitByOwner(source: ReportSource): ReportSource[] {
  return [...groupBy(source.findings, (finding) => finding.owner)]
    .sort(([first], [second]) => compareListItems(first, second))
    .map(([owner, findings]) => ({ ...source, findings, ownerNames: [owner?.name ?? NO_OWNER_NAME] }))
    .filter((ownerSource) => getIncludedFindings(ownerSource).length > 0);
}
