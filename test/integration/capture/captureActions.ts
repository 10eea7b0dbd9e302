import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectRecords } from '../../../src/db/queries/records';
import type { Entity, RecordsByEntity } from '../../../src/domain/records';
import type { TestContext } from '../../support/createTestContext';
import { navigateTo } from '../../support/renderApp';

export async function openCapture(): Promise<void> {
  navigateTo('Capture');
  await waitFor(() => expect(screen.getByLabelText('Note').props).toMatchObject({ editable: true }));
}

export function typeNote(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Note'), text);
}

/** Presses the talk button, and leaves it held with `seconds` recorded. */
export async function holdTalkButton(context: TestContext, seconds: number): Promise<void> {
  fireEvent(screen.getByLabelText('Record voice note'), 'pressIn');
  await screen.findByLabelText(/^Recording, /);
  act(() => context.clock.advanceTime(seconds * 1000));
}

export function releaseTalkButton(): void {
  fireEvent(screen.getByLabelText('Stop recording'), 'pressOut');
}

export async function recordVoiceNote(context: TestContext, seconds: number): Promise<void> {
  await holdTalkButton(context, seconds);
  releaseTalkButton();
  await screen.findByLabelText(/^Play voice note/);
}

export function readRecords<Name extends Entity>(
  context: TestContext,
  entity: Name,
): Promise<RecordsByEntity[Name][]> {
  return context.database.read((connection) => selectRecords(connection, entity));
}
