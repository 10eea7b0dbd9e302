import { putRecords } from '../../../src/db/queries/records';
import type { Finding } from '../../../src/domain/records';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { buildFinding, insertVisit } from '../../support/reportFixtures';

/** An onboarded phone with one visit. Each list item's ID is its name. */
export async function createReviewContext(): Promise<TestContext> {
  const context = await createTestContext();
  await insertVisit(context);
  await changeSettings(context, { isOnboarded: true });
  return context;
}

/** Finding N has the ID "fN" and the note "Note N", and is in the Inbox unless its entry says otherwise. */
export function seedFindings(context: TestContext, entries: Partial<Finding>[]): Promise<void> {
  const findings = entries.map((entry, index) =>
    buildFinding(context, index + 1, { id: `f${index + 1}`, needsReview: true, ...entry }),
  );
  return context.database.write((connection) => putRecords(connection, 'finding', findings));
}
