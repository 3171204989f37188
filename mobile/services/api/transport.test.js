import { isOnline } from '../../stores/connection';
import { standInServer } from '../../testing/stand-in-server';
import { send } from './transport';

it('goes offline when the link stalls, before the call has timed out', async () => {
  jest.useFakeTimers();
  const silence = () => new Promise(() => {});
  standInServer({
    'GET /data': silence,
    'GET /health': () => Promise.reject(new Error('timeout')),
  });
  send({ method: 'get', url: '/data', timeout: 300_000 });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(isOnline()).toBe(true);

  send({ method: 'get', url: '/data' });
  await jest.advanceTimersByTimeAsync(5_000);
  expect(isOnline()).toBe(false);
});
