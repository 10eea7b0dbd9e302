import { assertFutureTimes } from '../../domain/followUp';
import { editFindings } from '../findings/editFindings';
import type { ServiceContext } from '../ServiceContext';

/**
 * Sets or clears a finding's reminder, and asks for the notification permission if the system still allows
 * that. The reminder is stored whatever the answer, and is scheduled once the permission is granted.
 */
export async function setReminder(
  context: ServiceContext,
  findingId: string,
  reminderAt: number | null,
): Promise<void> {
  // A time that will be refused must not use up the system's one prompt.
  assertFutureTimes({ reminderAt }, context.clock.getTime());
  if (reminderAt !== null && (await context.permissions.getStatus('notifications')) === 'askable') {
    await context.permissions.requestPermission('notifications');
  }
  await editFindings(context, [findingId], { reminderAt });
}
