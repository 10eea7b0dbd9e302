/**
 * Counts of SQL statements and React commits carry over to a phone, unlike times. `npm run bench -- renders`
 * prints them. Each budget leaves room for a delayed background job that ends during the count.
 */
import { appendFileSync } from 'node:fs';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { createServiceContext } from '../../../src/services/ServiceContext';
import { createTestDependencies } from '../../support/createTestDependencies';
import { navigateTo, renderApp } from '../../support/renderApp';
import { seedFindings } from '../../support/seedFindings';

const IDLE_MS = 300;

async function createCountingApp() {
  const counts = { statementCount: 0, commitCount: 0 };
  const dependencies = await createTestDependencies();
  async function openSqlExecutor() {
    const executor = await dependencies.openSqlExecutor();
    function executeStatement(sql, parameters) {
      counts.statementCount += 1;
      return executor.executeStatement(sql, parameters);
    }
    return { ...executor, executeStatement };
  }
  const context = { ...dependencies, ...(await createServiceContext({ ...dependencies, openSqlExecutor })) };
  const { visits } = await seedFindings(context, { visitSizes: [1000], photosPerFinding: 0 });
  const wrapper = ({ children }) => (
    <Profiler id="app" onRender={() => (counts.commitCount += 1)}>
      {children}
    </Profiler>
  );

  /** Returns the work that `action` causes until the app is idle again. */
  async function countWork(name, action) {
    Object.assign(counts, { statementCount: 0, commitCount: 0 });
    await action();
    let previousCounts;
    do {
      previousCounts = JSON.stringify(counts);
      await act(() => new Promise((resolve) => setTimeout(resolve, IDLE_MS)));
    } while (previousCounts !== JSON.stringify(counts));
    const outputPath = process.env.WORK_COUNTS_PATH;
    if (outputPath && name) appendFileSync(outputPath, `${JSON.stringify({ [name]: counts })}\n`);
    return { ...counts };
  }

  const launchApp = () => renderApp({ context, wrapper });
  return { countWork, launchApp, visitId: visits[0].id };
}

test('launch at 1,000 findings stays within its budget', async () => {
  const { countWork, launchApp } = await createCountingApp();

  const counts = await countWork('launch', launchApp);

  expect(counts.statementCount).toBeLessThanOrEqual(70);
  expect(counts.commitCount).toBeLessThanOrEqual(30);
});

test('opening a 1,000-finding visit stays within its budget', async () => {
  const { countWork, launchApp, visitId } = await createCountingApp();
  await countWork(null, launchApp);

  const counts = await countWork('openVisit', () => navigateTo('VisitDetail', { visitId }));

  expect(counts.statementCount).toBeLessThanOrEqual(25);
  expect(counts.commitCount).toBeLessThanOrEqual(35);
});

test('a keystroke on Capture stays within its budget', async () => {
  const { countWork, launchApp } = await createCountingApp();
  await countWork(null, launchApp);
  await countWork(null, () => navigateTo('Capture'));
  const typeNote = (text) => fireEvent.changeText(screen.getByLabelText('Note'), text);
  await countWork(null, () => typeNote('Gutter lea'));

  const counts = await countWork('captureKeystroke', () => typeNote('Gutter leak'));

  expect(counts.statementCount).toBeLessThanOrEqual(10);
  expect(counts.commitCount).toBeLessThanOrEqual(6);
});
