import { startCluster } from '@lunas/dev/backend';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { OPERATIONS, createOperationSender } from './support/operations';

const NEVER_VALID_VALUES = [
  null,
  true,
  { nested: 1 },
  [[1]],
  'x'.repeat(30_000),
  1e308,
  2 ** 53 - 1,
  -1,
  0.001,
];
const UNSTORABLE_TEXTS = ['a\u0000b', 'a\ud800'];
const IMPOSSIBLE_DATES = [
  '2027-02-30',
  '0000-01-01',
  '9999-12-31',
  '2027-02-30T10:00:00Z',
  '2027-01-15T25:00:00Z',
  '2027-01-15T10:00:00',
  '0000-01-01T00:00:00Z',
];
const BOUNDARY_VALUES = [
  0,
  10_000,
  1e8,
  2 ** 31,
  '',
  [],
  '1900-01-01',
  '2199-12-31',
  '1900-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59.999999999-23:59',
];
const RANDOM_VALUES = fc.sample(
  fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })),
  { seed: 1, numRuns: 5 }
);

let cluster;
let sender;

beforeAll(async () => {
  cluster = await startCluster();
  sender = await createOperationSender(await cluster.startServer());
});
afterAll(() => cluster.close());

function listInvalidValues(key, validValue) {
  return [
    ...NEVER_VALID_VALUES,
    // A token is only hashed, so any short string is merely an unknown token.
    ...(key === 'refreshToken' ? [] : UNSTORABLE_TEXTS),
    ...(/^\d{4}-\d\d-\d\d/.test(validValue) ? IMPOSSIBLE_DATES : []),
  ];
}

/** Yields copies of `original` with one field, at any depth, replaced. */
function* listMutations(original, listReplacements) {
  for (const [key, value] of Object.entries(original)) {
    const nested =
      typeof value === 'object' ? listMutations(value, listReplacements) : [];
    for (const replacement of [...listReplacements(key, value), ...nested]) {
      yield Object.assign(structuredClone(original), { [key]: replacement });
    }
  }
}

/** Resolves to the requests whose status is not in `expectedStatuses`. */
async function findUnexpected(operation, requests, expectedStatuses) {
  const unexpected = [];
  for (const request of requests) {
    const { status } = await sender.sendOperation(operation, request);
    if (!expectedStatuses.includes(status)) {
      unexpected.push(`${status} ${JSON.stringify(request).slice(0, 400)}`);
    }
  }
  return unexpected;
}

describe.each(OPERATIONS.filter(({ mediaType }) => mediaType))(
  '$title',
  (operation) => {
    function mutateBody(listReplacements) {
      const bodies = listMutations(
        sender.validBodies[operation.name],
        listReplacements
      );
      return [...bodies].map((body) => ({ body }));
    }

    test('refuses an invalid value in any field', async () => {
      const requests = mutateBody(listInvalidValues);
      expect(await findUnexpected(operation, requests, [400, 422])).toEqual([]);
    });

    test('never answers 500 for a boundary or random value', async () => {
      const requests = mutateBody(() => [...BOUNDARY_VALUES, ...RANDOM_VALUES]);
      expect(
        await findUnexpected(
          operation,
          requests,
          [200, 201, 400, 401, 404, 409, 422]
        )
      ).toEqual([]);
    });
  }
);

describe.each(
  OPERATIONS.filter(({ mediaType }) => mediaType === 'application/json')
)('$title', (operation) => {
  test('refuses a body that is not a JSON object', async () => {
    const deepArray = '['.repeat(40_000) + ']'.repeat(40_000);
    const requests = ['{"a":', 'null', '"text"', '\u0000', deepArray].map(
      (body) => ({ body })
    );
    expect(await findUnexpected(operation, requests, [400, 422])).toEqual([]);
  });

  test('answers 413 for an oversized body', async () => {
    const response = await sender.sendOperation(operation, {
      body: { padding: 'x'.repeat(200_000) },
    });
    expect(response).toMatchObject({
      status: 413,
      body: { code: 'too_large' },
    });
  });
});

test.each(OPERATIONS.filter(({ path }) => path.includes('{')))(
  '$title refuses a malformed path parameter',
  async (operation) => {
    const requests = [
      '%00',
      '%E0%A4%A',
      "1'%20or%20'1'='1",
      '1e99',
      'x'.repeat(5000),
    ].map((pathParameter) => ({ pathParameter }));
    expect(await findUnexpected(operation, requests, [400, 404])).toEqual([]);
  }
);

test.each(OPERATIONS.filter(({ queryNames }) => queryNames.length > 0))(
  '$title answers 422 for a malformed query',
  async (operation) => {
    const requests = operation.queryNames.flatMap((name) => {
      const values = [
        'a%00b',
        '9'.repeat(400),
        `1&${name}=2`,
        ...(name === 'reference' ? [] : IMPOSSIBLE_DATES),
      ];
      return values.map((value) => ({ query: `${name}=${value}` }));
    });
    expect(await findUnexpected(operation, requests, [422])).toEqual([]);
  }
);
