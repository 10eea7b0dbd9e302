/** The conditions that every query over `findings` shares. */
import { and, eq, isNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { LIST_FIELDS, type ListFieldValues } from '../../domain/records';
import { parseSearchTerms } from '../../domain/search';
import { findings, listItems, reinspectionResults } from '../schema';

export const IS_LIVE_FINDING: SQL = isNull(findings.deletedAt);

export const IS_IN_INBOX: SQL = eq(findings.needsReview, true);

export const IS_CRITICAL: SQL = eq(findings.priority, 'critical');

/** A finding with no status, or with a deleted one, is not done. The value is never SQL `null`. */
export const IS_DONE: SQL = sql`(coalesce(${findings.statusId}, '') in (
  select ${listItems.id} from ${listItems} where ${listItems.isDone} and ${listItems.deletedAt} is null
))`;

export const IS_OPEN: SQL = sql`(not ${IS_DONE})`;

/** True for a visit's own findings, and for those that a re-inspection carried into it. */
export function belongsToVisit(visitId: string | SQLWrapper): SQL {
  return sql`(${findings.visitId} = ${visitId} or ${findings.id} in (
    select ${reinspectionResults.findingId} from ${reinspectionResults}
    where ${reinspectionResults.visitId} = ${visitId} and ${reinspectionResults.deletedAt} is null
  ))`;
}

/** A `glob` scans several times faster than `instr`. Brackets make its three special characters literal. */
function createContainsPattern(text: string): string {
  return `*${text.replace(/[*?[]/g, '[$&]')}*`;
}

/** Every term must match. */
export function matchesSearch(searchQuery: string): SQL | undefined {
  return and(
    ...parseSearchTerms(searchQuery).map(({ text, sequenceNumber }) =>
      or(
        sql`${findings.searchText} glob ${createContainsPattern(text)}`,
        sequenceNumber === null ? undefined : eq(findings.sequenceNumber, sequenceNumber),
      ),
    ),
  );
}

/** An absent field matches every finding. Null matches findings whose field is empty. */
export function matchesListFields(values: Partial<ListFieldValues>): SQL | undefined {
  return and(
    ...LIST_FIELDS.map((field) => {
      const value = values[field];
      if (value === undefined) return undefined;
      return value === null ? isNull(findings[field]) : eq(findings[field], value);
    }),
  );
}
