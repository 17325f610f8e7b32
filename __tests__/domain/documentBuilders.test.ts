import { buildOwnership, getNextUpdatedAt } from '../../domain/documentBuilders';

test.each([
  [2000, undefined, 2000],
  [2000, { updatedAt: 1000 }, 2000],
  [500, { updatedAt: 1000 }, 1001],
])('getNextUpdatedAt at %i after %j is %i', (now, previous, expected) => {
  expect(getNextUpdatedAt(now, previous)).toBe(expected);
});

test("another user's edit changes only updatedAt of the ownership", () => {
  const ownership = buildOwnership('session', { userId: 'chief', companyId: 'roastery' }, 1000);
  const editor = { userId: 'owner', companyId: 'roastery' };
  expect(buildOwnership('session', editor, 2000, ownership)).toEqual({
    ...ownership,
    updatedAt: 2000,
  });
});
