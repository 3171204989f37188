import { signedInPhone } from '../../testing/signedInPhone';
import { refusal } from '../../testing/stand-in-server';
import { signOut } from '../session';
import { api } from './client';

let replies;
let calls;

const sent = () => calls.filter(({ route }) => route.endsWith('/thing')).length;

async function outcomeOf(call) {
  const outcome = call.then(
    () => 'saved',
    (error) => error.code,
  );
  await jest.advanceTimersByTimeAsync(120_000);
  return outcome;
}

beforeEach(async () => {
  jest.useRealTimers();
  replies = [refusal(503, 'busy'), refusal(503, 'busy')];
  const reply = () => replies.shift() ?? { ok: true };
  const routes = ['POST', 'PATCH', 'DELETE'].map((method) => [`${method} /thing`, reply]);
  ({ calls } = await signedInPhone(Object.fromEntries(routes)));
  jest.useFakeTimers();
});

describe('a write that finds the server busy', () => {
  it.each([
    ['a change', () => api.patch('/thing', {})],
    ['a deletion', () => api.delete('/thing')],
    ['a record with its own id', () => api.post('/thing', { id: 'a' })],
    ['one that says that it is safe', () => api.post('/thing', {}, { repeatable: true })],
  ])('is sent again if it is %s', async (_, write) => {
    expect([await outcomeOf(write()), sent()]).toEqual(['saved', 3]);
  });

  it('is not sent again if that could make a second record', async () => {
    expect([await outcomeOf(api.post('/thing', {})), sent()]).toEqual(['busy', 1]);
  });

  it('is not sent again after any other failure', async () => {
    replies = [refusal(503, 'disk_full')];
    expect([await outcomeOf(api.delete('/thing')), sent()]).toEqual(['disk_full', 1]);
  });

  it('gives up in the end, with the server’s words', async () => {
    replies = Array(50).fill(refusal(503, 'busy'));
    expect(await outcomeOf(api.delete('/thing'))).toBe('busy');
  });

  it('stops at a sign-out', async () => {
    const write = api.delete('/thing');
    write.catch(() => {});
    await jest.advanceTimersByTimeAsync(10);
    await signOut();
    expect([await outcomeOf(write), sent()]).toEqual([null, 1]);
  });
});
