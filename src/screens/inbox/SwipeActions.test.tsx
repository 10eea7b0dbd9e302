import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { SwipeActions } from './SwipeActions';

// The real component measures its panels on the UI thread, so it never opens in Jest.
const mockMethods = { reset: jest.fn(), close: jest.fn() };
let mockProps: { onSwipeableWillOpen: (direction: string) => void };
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => ({
  __esModule: true,
  SwipeDirection: { LEFT: 'left', RIGHT: 'right' },
  default: (props) => {
    mockProps = props;
    props.ref.current = mockMethods;
    return null;
  },
}));

function createRow(findingId: string): ReactElement {
  const handlers = { onSwipingChange: jest.fn(), onMarkReviewed: jest.fn(), onOpen: jest.fn() };
  return (
    <SwipeActions findingId={findingId} isEnabled {...handlers}>
      {null}
    </SwipeActions>
  );
}

beforeEach(() => jest.clearAllMocks());

test('a row that is recycled while open is closed, which disables its tap gesture', () => {
  const { rerender } = render(createRow('f1'));
  mockProps.onSwipeableWillOpen('right');

  rerender(createRow('f2'));

  expect(mockMethods.close).toHaveBeenCalledTimes(1);
});

test('a row that is recycled by scrolling starts no animation', () => {
  const { rerender } = render(createRow('f1'));

  rerender(createRow('f2'));

  expect(mockMethods.close).not.toHaveBeenCalled();
});
