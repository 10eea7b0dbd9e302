import { render, screen } from '@testing-library/react-native';
import { I18nManager, StyleSheet } from 'react-native';

import { AppText } from './AppText';

test.each([
  { text: 'Cracked tile', isRTL: false, textAlign: undefined },
  { text: '3 بلاط مكسور', isRTL: false, textAlign: 'right' },
  { text: '3 بلاط مكسور', isRTL: true, textAlign: 'left' },
] as const)('$text has textAlign $textAlign when isRTL is $isRTL', ({ text, isRTL, textAlign }) => {
  jest.replaceProperty(I18nManager, 'isRTL', isRTL);

  render(<AppText>{text}</AppText>);

  expect(StyleSheet.flatten(screen.getByText(text).props.style)).toMatchObject({ textAlign });
});
