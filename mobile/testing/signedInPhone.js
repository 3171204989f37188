import AsyncStorage from '@react-native-async-storage/async-storage';
import { createHash } from 'node:crypto';

import { queryClient } from '../services/queries';
import { chooseWorkspace, restoreSession, signIn, signOut } from '../services/session';
import { useConnectionStore } from '../stores/connection';
import { useSessionStore } from '../stores/session';
import { system } from './fakeFileSystem';
import { standInServer } from './stand-in-server';

/**
 * An empty phone, signed in to workspace w1 of a stand-in server with these `routes`. `publish`
 * puts a file on the server, and `expireToken` makes it refuse the phone's access token.
 */
export async function signedInPhone(routes = {}) {
  let issued = 0;
  const tokens = () => ({ accessToken: `access-${++issued}`, refreshToken: `refresh-${issued}` });
  const calls = standInServer(
    Object.assign(routes, {
      'POST /auth/login': () => ({ ...tokens(), user: { id: 'ana' } }),
      'POST /auth/refresh': tokens,
      'POST /auth/logout': () => ({ status: 204 }),
    }),
  );
  if (useSessionStore.getState().user) await signOut();
  await AsyncStorage.clear();
  useConnectionStore.setState(useConnectionStore.getInitialState());
  queryClient.setDefaultOptions({
    queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  });
  system.reset();
  await restoreSession();
  await signIn({ email: 'ana', password: 'secret' });
  await chooseWorkspace('w1');

  const published = new Map();
  const downloads = [];
  const refuse = (status, code) => ({ status, body: JSON.stringify({ code, message: code }) });
  system.serve = async (url, headers) => {
    const key = url.split('/').at(-1);
    downloads.push(key);
    if (headers.Authorization !== `Bearer access-${issued}`) return refuse(401, 'unauthorized');
    return published.has(key) ? { body: published.get(key) } : refuse(404, 'not_found');
  };

  return {
    calls,
    downloads,
    expireToken: () => (issued += 1),
    publish(text, facts) {
      const fileKey = createHash('sha256').update(text).digest('hex');
      published.set(fileKey, text);
      return {
        fileKey,
        bytes: text.length,
        mime: 'application/pdf',
        fileName: 'File.pdf',
        ...facts,
      };
    },
  };
}
