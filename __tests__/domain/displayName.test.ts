import { suggestDisplayName } from '../../domain/displayName';

test.each([
  ['head.roaster@example.com', 'Head Roaster'],
  ['barista+cupping@example.com', 'Barista'],
  [`${'a'.repeat(64)}@example.com`, `A${'a'.repeat(59)}`],
])('suggestDisplayName(%s) returns %s', (email, expected) => {
  expect(suggestDisplayName(email)).toBe(expected);
});
