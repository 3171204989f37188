import { signedInPhone } from '../../testing/signedInPhone';
import { documents } from './documents';

it('gathers the details of SKUs that come in several pages', async () => {
  await signedInPhone({
    'POST /skus/details': ({ body: { cursor } }) =>
      cursor === 'after-a'
        ? { items: [{ id: 'b' }], nextCursor: null }
        : { items: [{ id: 'a' }], nextCursor: 'after-a' },
  });
  expect(await documents.skuDetails(['a', 'b'])).toEqual([{ id: 'a' }, { id: 'b' }]);
});
