import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { queryClient } from '../services/queries';
import { useSessionStore } from '../stores/session';
import { reload, useUserPages } from './useServerData';

const REPLY_MS = 100;

const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

test('a page that is asked for during a reload comes after it, once', async () => {
  jest.useFakeTimers();
  useSessionStore.setState({ status: 'signedIn', user: { id: 'user' } });
  let edition = 'old';
  async function loadPage(page = 1) {
    await new Promise((resolve) => setTimeout(resolve, REPLY_MS));
    return { items: [`${edition} ${page}`], nextCursor: page + 1 };
  }
  const { result } = renderHook(() => useUserPages(['list'], loadPage), { wrapper });
  await pass(2 * REPLY_MS);
  expect(result.current.data).toEqual(['old 1']);

  edition = 'new';
  reload(['list']);
  await pass(REPLY_MS / 2);
  result.current.loadMore();
  result.current.loadMore();
  await pass(5 * REPLY_MS);
  expect(result.current.data).toEqual(['new 1', 'new 2']);
});
