import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import * as queries from '../../src/data/queries';
import { createTable, MEMBERS } from './support/documents';
import { createQueryCases } from './support/queryCases';

// The emulator runs any query, so only these tests detect an index that production would lack.

const casesByRole = ['owner', 'chief', 'participant'].map(userId =>
  createQueryCases(MEMBERS[userId], createTable(userId).session, 'bean'),
);
const specs = casesByRole.flatMap(cases => Object.values(cases).flat());

/** Equality fields serve a query in any order; sort fields only in the query's order. */
function formatIndex(collection, equalityFields, sortFields) {
  return `${collection}: ${[...equalityFields].sort().join(', ')}; ${sortFields.join(', ')}`;
}

/** Returns null when `spec` has only equality filters, which merge single-field indexes. */
function getRequiredIndex({ collection, filters, orderBy }) {
  const rangeFilters = filters.filter(([, operator]) => operator === '>');
  const sortFields =
    orderBy?.map(field => `${field} DESCENDING`) ??
    rangeFilters.map(([field]) => `${field} ASCENDING`);
  const equalityFields = filters
    .filter(filter => !rangeFilters.includes(filter))
    .map(
      ([field, operator]) => `${field} ${operator === 'array-contains' ? 'CONTAINS' : 'ASCENDING'}`,
    );
  return sortFields.length > 0 ? formatIndex(collection, equalityFields, sortFields) : null;
}

/** One string for each split of the index's fields into equality fields and sort fields. */
function listIndexUses({ collectionGroup, fields }) {
  const names = fields.map(field => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  return names.map((_, index) =>
    formatIndex(collectionGroup, names.slice(0, index), names.slice(index)),
  );
}

const requiredIndexes = [...new Set(specs.map(getRequiredIndex).filter(Boolean))];

test('the query cases cover every exported query builder', () => {
  const builderNames = Object.keys(queries).filter(name => typeof queries[name] === 'function');
  // A read by id needs no index.
  expect(['queryDocument', ...Object.keys(casesByRole[0])].sort()).toEqual(builderNames.sort());
});

test('every query has its composite index', () => {
  const uses = indexes.flatMap(listIndexUses);
  expect(requiredIndexes.filter(requiredIndex => !uses.includes(requiredIndex))).toEqual([]);
});

test('every composite index serves a query', () => {
  const isUsed = index => listIndexUses(index).some(use => requiredIndexes.includes(use));
  expect(indexes.filter(index => !isUsed(index))).toEqual([]);
});

test('no query filters by a field that is exempt from indexing', () => {
  const filteredFields = specs.flatMap(({ collection, filters }) =>
    filters.map(([field]) => `${collection}.${field}`),
  );
  const exemptFields = fieldOverrides.map(field => `${field.collectionGroup}.${field.fieldPath}`);
  expect(exemptFields.filter(field => filteredFields.includes(field))).toEqual([]);
});
