import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { REQUEST_RELOADS } from './useRequests';
import { useServerAction } from './useServerData';

/**
 * A write that asks suppliers. `send` is given the body with an `id`, which stays the same for the
 * same content, so that trying again after a lost reply sends nothing twice.
 */
export function useRepeatableSend(send, options) {
  const [ids] = useState(() => new Map());
  function identified(body) {
    const content = JSON.stringify(body);
    if (!ids.has(content)) ids.set(content, randomUUID());
    return send({ ...body, id: ids.get(content) });
  }
  return useServerAction(identified, { reloads: REQUEST_RELOADS, ...options });
}
