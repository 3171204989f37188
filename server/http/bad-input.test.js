import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createKey } from '../backoffice/keys.js';
import { SKU_COLUMNS } from '../imports/sku-columns.js';
import { keyFor, uploadForm } from '../testing/backoffice.js';
import { call } from '../testing/client.js';
import { furnishedWorkspace } from '../testing/every-route.js';
import { ODD_TEXT } from '../testing/odd-values.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';

const SAMPLING = { seed: 202540, numRuns: 40 };
const ODD_NUMBERS = [-1, 0, 1, 1.5, 2 ** 31, 2 ** 53, 1e308];
const junk = fc.constantFrom(
  null,
  true,
  [],
  [[]],
  [null],
  {},
  { toString: 1 },
  ...ODD_NUMBERS,
  ...ODD_TEXT,
);
const mostly = (arbitrary) => fc.oneof({ arbitrary, weight: 5 }, junk);
const mapValues = (object, map) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, map(value, name)]));

const importRow = fc
  .tuple(fc.constantFrom(...Object.keys(SKU_COLUMNS), 'market', 'year', 'units'), junk)
  .map(([column, cell]) => ({
    ...{ sku_code: 'S2', sku_name: 'Jar', component: 'Lid', supplier: 'Lids' },
    ...{ market: 'DE', year: 2026, units: 1, [column]: cell },
  }));

/** Values near enough to a schema that many get past validation, and reach the database. */
function near(schema, ids, name) {
  const type = [schema.type].flat()[0];
  if (schema.enum) return mostly(fc.constantFrom(...schema.enum));
  if (name in ids) return mostly(fc.constant(ids[name]));
  if (name === 'rows') return mostly(importRow.map((row) => [row]));
  if (type === 'array') return mostly(fc.array(near(schema.items, ids), { maxLength: 3 }));
  if (type === 'integer' || type === 'number') return mostly(fc.constantFrom(...ODD_NUMBERS));
  if (type === 'boolean') return mostly(fc.boolean());
  if (type !== 'object') {
    return fc.oneof(fc.constantFrom(...Object.values(ids)), fc.constantFrom(...ODD_TEXT), junk);
  }
  if (!schema.properties) return fc.dictionary(fc.constantFrom(...ODD_TEXT), junk, { maxKeys: 2 });
  const fields = mapValues(schema.properties, (inner, key) => near(inner, ids, key));
  return mostly(fc.record(fields, { requiredKeys: schema.required ?? [] }));
}

const inUrl = (value) =>
  encodeURIComponent(Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)));

function requestsTo(path, method, { parameters = [], requestBody }, ids) {
  const inputs = parameters.filter((parameter) => parameter.in !== 'header');
  const values = fc.record(
    Object.fromEntries(inputs.map(({ name, schema }) => [name, near(schema, ids, name)])),
    { requiredKeys: inputs.filter(({ required }) => required).map(({ name }) => name) },
  );
  const schema = requestBody?.content['application/json']?.schema;
  const form = fc.constantFrom(...ODD_TEXT).map((text) => uploadForm({ id: text }, text));
  const body = schema
    ? near(schema, ids)
    : method === 'post'
      ? fc.oneof(junk, form)
      : fc.constant(undefined);
  return fc.record({ values, body }).map(({ values, body }) => {
    const query = Object.entries(values).map(([name, value]) => `${name}=${inUrl(value)}`);
    const filled = path.replaceAll(/{(\w+)}/g, (whole, name) => inUrl(values[name]));
    return { url: `${filled}?${query.join('&')}`, body };
  });
}

describeOnBoth('generated bad input', (engine) => {
  const server = useServer({ engine, sandbox: false });

  test('never gets a 500 from any route in the OpenAPI document', async () => {
    const { admin, ids } = await furnishedWorkspace(server);
    const { answerUrl } = (await admin.get(`/supplier-requests/${ids.requestId}`)).body;
    ids.token = answerUrl.split('/').at(-1);
    const [operator, website] = [
      await createKey(server.context, null),
      await keyFor(server, admin),
    ];
    const tokenFor = (path) => {
      if (path === '/backoffice/workspaces') return operator.key;
      return path.startsWith('/backoffice/') ? website : admin.accessToken;
    };
    const { paths } = (await server.anyone.get('/openapi.json')).body;
    assert.ok(Object.keys(paths).length > 30);
    const failures = [];
    for (const [path, operations] of Object.entries(paths)) {
      const headers = { ...admin.headers(), authorization: `Bearer ${tokenFor(path)}` };
      for (const [method, operation] of Object.entries(operations)) {
        for (const { url, body } of fc.sample(requestsTo(path, method, operation, ids), SAMPLING)) {
          const { status } = await call(server.url, method.toUpperCase(), url, { body, headers });
          if (status >= 500) failures.push(`${status} ${method} ${url} ${JSON.stringify(body)}`);
        }
      }
    }
    assert.deepEqual(failures, []);
    assert.equal(
      (await call(server.url, 'GET', '/skus', { headers: admin.headers() })).status,
      200,
    );
  });
});
