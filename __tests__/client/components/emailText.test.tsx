import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { EmailText } from '../../../src/components/EmailText';

const EMAIL = 'head.roaster@example.com';

function renderEmail(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  render(<EmailText selectable>{EMAIL}</EmailText>, { wrapper: PaperProvider });
}

test.each([
  [1, EMAIL],
  [2, 'head\u200B.roaster\u200B@example\u200B.com'],
])('at font scale %d, the address is rendered as %j', (fontScale, expectedText) => {
  renderEmail(fontScale);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [1, true],
  [2, false],
])('at font scale %d, selectable is %s', (fontScale, isSelectable) => {
  renderEmail(fontScale);

  expect(screen.getByText(/^head/)).toHaveProp('selectable', isSelectable);
});
