import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { holderOf, keyFor, uploadForm } from '../testing/backoffice.js';
import { PASSWORD } from '../testing/client.js';
import { skuByCode } from '../testing/documents.js';
import { furnishedWorkspace } from '../testing/every-route.js';
import { useServer } from '../testing/server.js';

describe('replies', () => {
  const server = useServer({ sandbox: false });
  let admin, ids;
  before(async () => ({ admin, ids } = await furnishedWorkspace(server)));

  it('carry the security headers, whatever becomes of the request', async () => {
    const { answerUrl } = (await admin.get(`/supplier-requests/${ids.requestId}`)).body;
    const page = new URL(answerUrl).pathname;
    for (const path of ['/health', '/skus', '/skus/none', '/nowhere', '/skus/%E0', page]) {
      const { headers } = await admin.get(path);
      assert.match(headers.get('content-security-policy'), /^default-src 'none';/, path);
      assert.match(headers.get('content-security-policy'), /frame-ancestors 'none'/, path);
      assert.doesNotMatch(headers.get('content-security-policy'), /unsafe/, path);
      for (const [name, value] of Object.entries({
        'cache-control': 'no-store',
        'cross-origin-opener-policy': 'same-origin',
        'cross-origin-resource-policy': 'same-origin',
        'referrer-policy': 'no-referrer',
        'strict-transport-security': 'max-age=31536000',
        'x-content-type-options': 'nosniff',
        'x-frame-options': 'DENY',
        'access-control-allow-origin': null,
      })) {
        assert.equal(headers.get(name), value, `${name} of ${path}`);
      }
    }
  });

  it('are no 500 for an odd address in the browser app', async () => {
    for (const path of [`${'x'.repeat(300)}.js`, 'index.html/a.js', 'assets/', 'assets/%5c..'])
      assert.ok((await admin.get(`/app/${path}`)).status < 500, path);
  });

  it('never serve an upload as a page', async () => {
    const website = holderOf(server, await keyFor(server, admin));
    const markup = '<html><script>document.title = 1</script></html>';
    const send = (kind, content) =>
      website.post('/documents', uploadForm({ sku_code: 'S1', kind }, content, 'page.html'));
    assert.equal((await send('dpp', markup)).status, 400);
    assert.equal((await send('dpp', JSON.stringify({ name: markup }))).status, 200);
    assert.equal((await send('history', `%PDF-1.4\n${markup}\n%%EOF`)).status, 200);
    const { documents, photos } = await skuByCode(admin, 'S1');
    assert.equal(documents.length + photos.length, 4);
    for (const { fileKey } of [...documents, ...photos]) {
      const { headers } = await admin.get(`/files/${fileKey}`);
      assert.match(headers.get('content-type'), /^(application\/(pdf|json)|image\/jpeg)/);
      assert.match(headers.get('content-disposition'), /^attachment; .*\.(pdf|json|jpg)\b/);
      assert.match(headers.get('content-security-policy'), /;\s*sandbox$/);
      assert.equal(headers.get('x-content-type-options'), 'nosniff');
    }
  });
});

for (const [TRUST_PROXY, isBelieved] of [
  ['', false],
  ['192.0.2.7', false],
  ['192.0.2.7, 127.0.0.1', true],
]) {
  describe(`with TRUST_PROXY="${TRUST_PROXY}"`, () => {
    const server = useServer({ env: { TRUST_PROXY } });

    it(`a forwarded address is ${isBelieved ? 'believed' : 'ignored'}`, async () => {
      const { email } = await server.workspace();
      const login = (password, from) =>
        server.anyone.post(
          '/auth/login',
          { email, password, deviceId: 'phone' },
          { 'x-forwarded-for': from },
        );
      for (let guess = 0; guess < 10; guess += 1) await login('a guess', '198.51.100.1');
      assert.equal((await login(PASSWORD, '198.51.100.2, 198.51.100.1')).status, 429);
      assert.equal((await login(PASSWORD, '198.51.100.2')).status, isBelieved ? 200 : 429);
    });
  });
}
