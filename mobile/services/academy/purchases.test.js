import { academy } from '../api/academy';
import { ApiError } from '../api/errors';
import { useLocalBillingStore } from '../device/localBilling';
import { buyCourse, loadOffer, restoreCourses } from './purchases';

jest.mock('../api/academy');

const SANDBOX = { sandbox: true };
const refuse = () => Promise.reject(new ApiError({ status: 400, message: 'Not yours.' }));
const dropOut = () => Promise.reject(new ApiError());

let owned;
const onPaid = jest.fn();
const buy = (productId) => buyCourse(SANDBOX, productId, onPaid);

beforeEach(() => {
  const bought = [];
  owned = new Set();
  jest.resetAllMocks();
  useLocalBillingStore.setState({ outcome: 'succeed' });
  academy.buyInTestStore.mockImplementation(async (productId) => {
    bought.push({ productId, receipt: `sandbox:${productId}` });
    return bought.at(-1);
  });
  academy.testStorePurchases.mockResolvedValue(bought);
  academy.verifyPurchase.mockImplementation(async ({ productId }) => owned.add(productId));
  academy.courses.mockImplementation(async () => [
    { owned: true, free: true },
    ...[...owned].map(() => ({ owned: true, free: false })),
  ]);
});

it('has prices in the sandbox, and none without a store', async () => {
  academy.isSandbox.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  expect(await loadOffer(['epr'])).toMatchObject({ available: true, prices: { epr: '€19.00' } });
  expect(await loadOffer(['epr'])).toEqual({ sandbox: false, available: false, prices: {} });
});

it('sends no receipt for a purchase that is cancelled or fails', async () => {
  useLocalBillingStore.setState({ outcome: 'cancel' });
  expect(await buy('epr')).toBe(false);
  useLocalBillingStore.setState({ outcome: 'fail' });
  await expect(buy('epr')).rejects.toThrow('couldn’t complete the purchase');
  expect(await restoreCourses(SANDBOX)).toBe(0);
  expect(academy.verifyPurchase).not.toHaveBeenCalled();
  expect(onPaid).not.toHaveBeenCalled();
});

it('counts the courses that the account bought in another store', async () => {
  owned.add('epr');
  expect(await restoreCourses(SANDBOX)).toBe(1);
});

it('restores a purchase that the server never heard of, with the same receipt', async () => {
  academy.verifyPurchase.mockImplementationOnce(dropOut);
  await expect(buy('epr')).rejects.toThrow('can’t be reached');
  expect(onPaid).toHaveBeenCalledTimes(1);
  expect(await restoreCourses(SANDBOX)).toBe(1);
  const [first, second] = academy.verifyPurchase.mock.calls.map(([{ receipt }]) => receipt);
  expect(first).toMatch(/^sandbox:/);
  expect(second).toBe(first);
});

it('restores what it can past a refusal, but never hides a lost connection', async () => {
  await buy('epr');
  await buy('labelling');
  owned.clear();
  academy.verifyPurchase.mockImplementationOnce(refuse);
  expect(await restoreCourses(SANDBOX)).toBe(1);
  academy.verifyPurchase.mockImplementationOnce(dropOut);
  await expect(restoreCourses(SANDBOX)).rejects.toThrow('can’t be reached');
  academy.verifyPurchase.mockImplementation(refuse);
  await expect(restoreCourses(SANDBOX)).rejects.toThrow('Not yours.');
});
