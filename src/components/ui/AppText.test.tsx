import { render, screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';

import { AppText } from './AppText';

test.each([
  { text: 'Cracked tile', isRTL: false, textAlign: 'left' },
  { text: '3 بلاط مكسور', isRTL: false, textAlign: 'right' },
  { text: '3 بلاط مكسور', isRTL: true, textAlign: 'left' },
] as const)('$text has textAlign $textAlign when isRTL is $isRTL', ({ text, isRTL, textAlign }) => {
  jest.replaceProperty(I18nManager, 'isRTL', isRTL);

  render(<AppText>{text}</AppText>);

  expect(screen.getByText(text)).toHaveStyle({ textAlign });
});
