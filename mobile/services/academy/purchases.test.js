import { academy } from '../api/academy';
import { ApiError } from '../api/errors';
import { useLocalBillingStore } from '../device/localBilling';
import { storage } from '../device/storage';
import { buyCourse, loadOffer, restoreCourses } from './purchases';

jest.mock('../api/academy');

const SANDBOX = { sandbox: true };
const accept = async ({ productId }) => ({ courseId: productId });
const refuse = () => Promise.reject(new ApiError({ status: 400, message: 'Not yours.' }));
const dropOut = () => Promise.reject(new ApiError());

beforeEach(async () => {
  await storage.removeWhere(() => true);
  useLocalBillingStore.setState({ outcome: 'succeed' });
  academy.verifyPurchase.mockReset().mockImplementation(accept);
});

it('has prices in the sandbox, and none without a store', async () => {
  academy.isSandbox.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  expect(await loadOffer(['epr'])).toMatchObject({ available: true, prices: { epr: '€19.00' } });
  expect(await loadOffer(['epr'])).toEqual({ sandbox: false, available: false, prices: {} });
});

it('sends no receipt for a purchase that is cancelled or fails', async () => {
  useLocalBillingStore.setState({ outcome: 'cancel' });
  expect(await buyCourse(SANDBOX, 'epr')).toBe(false);
  useLocalBillingStore.setState({ outcome: 'fail' });
  await expect(buyCourse(SANDBOX, 'epr')).rejects.toThrow('couldn’t complete the purchase');
  expect(await restoreCourses(SANDBOX)).toBe(0);
  expect(academy.verifyPurchase).not.toHaveBeenCalled();
});

it('restores a purchase that the server never heard of, with the same receipt', async () => {
  academy.verifyPurchase.mockImplementationOnce(dropOut);
  await expect(buyCourse(SANDBOX, 'epr')).rejects.toThrow('Restore purchases');
  expect(await restoreCourses(SANDBOX)).toBe(1);
  const [first, second] = academy.verifyPurchase.mock.calls.map(([{ receipt }]) => receipt);
  expect(first).toMatch(/^sandbox:/);
  expect(second).toBe(first);
});

it('restores what it can past a refusal, but never hides a lost connection', async () => {
  await buyCourse(SANDBOX, 'epr');
  await buyCourse(SANDBOX, 'labelling');
  academy.verifyPurchase.mockImplementationOnce(refuse);
  expect(await restoreCourses(SANDBOX)).toBe(1);
  academy.verifyPurchase.mockImplementationOnce(dropOut);
  await expect(restoreCourses(SANDBOX)).rejects.toThrow('can’t be reached');
  academy.verifyPurchase.mockImplementation(refuse);
  await expect(restoreCourses(SANDBOX)).rejects.toThrow('Not yours.');
});
