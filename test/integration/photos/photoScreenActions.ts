import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** A square photo fills it exactly, so 200 is the fraction 0.5. */
export const FRAME_SIZE = 400;

/** Reports the size of the topmost screen's photo frame, as the native layout does. */
export async function layOutFrame(): Promise<void> {
  const layout = { x: 0, y: 0, width: FRAME_SIZE, height: FRAME_SIZE };
  fireEvent(await screen.findByTestId('measured-frame'), 'layout', { nativeEvent: { layout } });
}

/** Fires a gesture that begins at the first of `events`, moves through the others and ends at the last. */
export async function fireGesture(testId: string, events: object[]): Promise<void> {
  // The detector takes the callbacks of the last render in a microtask.
  await act(() => Promise.resolve());
  const [firstEvent, ...laterEvents] = events;
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), [
      { ...firstEvent, state: State.BEGAN },
      ...(laterEvents.length > 0 ? laterEvents : events).map((event) => ({ ...event, state: State.ACTIVE })),
      { ...events.at(-1), state: State.END },
    ]);
    await Promise.resolve();
  });
}
