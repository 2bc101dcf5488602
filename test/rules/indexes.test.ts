import indexFile from '@/firestore.indexes.json';
import { DELETED_RECORDS, RETAINED_RECORDS } from '@/functions/src/accounts/memberRecords';
import { listCaptures, readSourceFiles } from '@/test/support/access/sourceFiles';

import { QUERY_CATALOG, type QueryShape } from './queryCatalog';

// The emulator serves any query without an index, so these tests apply Firestore's rule instead:
// a composite index is needed when a query filters on one field and orders by or sums another.

const QUERY_PATTERN = /\.(where|orderBy|aggregate)\(|\b(where|orderBy):\s*(\[|$)/m;
const EQUALITY_PATTERNS = [/[([]\s*'([\w.]+)',\s*'(?:==|in|array-contains(?:-any)?)'/g];
const ORDERED_PATTERNS = [
  /[([]\s*'([\w.]+)',\s*'(?:[<>]=?|!=|not-in)'/g,
  /orderBy(?:\(|: \[)('[\w.]+'(?:, 'desc')?)/g,
  /AggregateField\.\w+\('([\w.]+)'/g,
];

const queryFiles = readSourceFiles().filter(({ text }) => QUERY_PATTERN.test(text));
const queries: QueryShape[] = [
  ...Object.values(QUERY_CATALOG).flat(),
  ...[...DELETED_RECORDS, ...RETAINED_RECORDS].map(({ collection, userIdField }): QueryShape => [
    collection,
    [userIdField],
  ]),
];

function needsCompositeIndex([, equalityFields, orderedField = '__name__']: QueryShape): boolean {
  return equalityFields.length > 0 && orderedField !== '__name__';
}

function listSingleFieldIndexes([collectionName, fields, orderedField]: QueryShape): string[] {
  const orderedFields = orderedField?.split(' ', 1) ?? [];
  return [...fields, ...orderedFields].map((field) => `${collectionName}.${field}`);
}

describe('the query catalog', () => {
  test('lists exactly the files that have a query', () => {
    expect(queryFiles.map(({ path }) => path).sort()).toEqual(Object.keys(QUERY_CATALOG).sort());
  });

  describe.each(queryFiles)('$path', ({ path, text }) => {
    const shapes = QUERY_CATALOG[path] ?? [];
    const orderedFields = shapes.flatMap(([, , orderedField]) => orderedField ?? []);

    test('has every equality filter', () => {
      expect(shapes.flatMap(([, equalityFields]) => equalityFields)).toEqual(
        expect.arrayContaining(listCaptures(text, EQUALITY_PATTERNS)),
      );
    });

    test('has every range, sort and sum, with its direction', () => {
      const usedFields = listCaptures(text, ORDERED_PATTERNS).map((match) =>
        match.replace(/[',]/g, ''),
      );

      expect(orderedFields).toEqual(expect.arrayContaining(usedFields));
    });

    test('has a query for each orderBy', () => {
      expect(orderedFields.length).toBeGreaterThanOrEqual(text.split('orderBy').length - 1);
    });
  });
});

describe('firestore.indexes.json', () => {
  test('has exactly the composite indexes that the queries need', () => {
    const requiredIndexes = queries
      .filter(needsCompositeIndex)
      .map(
        ([name, equalityFields, orderedField]) => `${name}: ${[...equalityFields, orderedField]}`,
      );
    const declaredIndexes = indexFile.indexes.map(({ collectionGroup, fields }) => {
      const terms = fields.map(({ fieldPath, order }) =>
        order === 'DESCENDING' ? `${fieldPath} desc` : fieldPath,
      );
      return `${collectionGroup}: ${terms}`;
    });

    expect(new Set(declaredIndexes)).toEqual(new Set(requiredIndexes));
  });

  test('exempts no field whose own index a query needs', () => {
    const requiredFields = queries
      .filter((query) => !needsCompositeIndex(query))
      .flatMap(listSingleFieldIndexes);
    // An exemption of a map also applies to its fields.
    const isExempt = (field: string) =>
      indexFile.fieldOverrides.some(({ collectionGroup, fieldPath }) =>
        `${field}.`.startsWith(`${collectionGroup}.${fieldPath}.`),
      );

    expect(requiredFields.filter(isExempt)).toEqual([]);
  });

  test.each(['notifications', 'rateLimits', 'signInCodes'])('has a TTL policy on %s', (name) => {
    expect(indexFile.fieldOverrides).toContainEqual({
      collectionGroup: name,
      fieldPath: 'expiresAt',
      ttl: true,
      indexes: [],
    });
  });
});
