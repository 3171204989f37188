import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { capRow, companyWith } from '../../testing/evidence.js';
import { useServer } from '../../testing/server.js';

describe('the commands that review evidence', () => {
  const server = useServer();
  const reviewer = ['--by', 'Quality@example.com'];

  it('keep the reviewer and the last day of an accepted answer', async () => {
    const company = await companyWith(server, capRow('A'));
    const id = await company.answered('A', ['heavy_metals'], { heavy_metals: '3' });
    const accept = (day) =>
      server.command(['request', 'accept', id, ...reviewer, '--valid-until', day]);
    assert.equal((await accept('2099-02-30')).code, 1);
    assert.equal((await accept('2099-02-28')).code, 0);
    const [{ acceptedBy, validUntil }] = (await company.part('A')).results;
    assert.deepEqual([acceptedBy, validUntil], ['quality@example.com', '2099-02-28']);
  });

  it('end a result beyond a limit in exactly one way', async () => {
    const company = await companyWith(server, capRow('A', { heavy_metals: '140' }));
    const resolve = (...how) =>
      server.command([
        'result',
        'resolve',
        'A',
        'C-1',
        '--workspace',
        company.workspaceId,
        '--reason',
        'Glass',
        '--json',
        ...how,
      ]);
    assert.match((await resolve()).stderr, /either --override or --not-this-part/);
    assert.deepEqual((await resolve('--override', ...reviewer)).json, {
      resolved: 1,
      fields: ['heavy_metals'],
    });
    assert.equal((await company.sku('A')).beyondLimit, false);
  });
});
