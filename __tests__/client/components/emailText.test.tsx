import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { EmailText } from '../../../src/components/EmailText';

const EMAIL = 'head.roaster@example.com';

function renderEmail(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  render(<EmailText selectable>{EMAIL}</EmailText>, { wrapper: PaperProvider });
}

test('at the default font size, the address is unchanged and can be copied', () => {
  renderEmail(1);

  expect(screen.getByText(EMAIL)).toHaveProp('selectable', true);
});

test('with large text, the address can wrap before each separator and cannot be copied', () => {
  renderEmail(2);

  const text = screen.getByText('head\u200B.roaster\u200B@example\u200B.com');
  expect(text).toHaveProp('selectable', false);
});
