import { assistant } from '../services/api/assistant';
import { keys } from '../services/keys';
import { queryClient } from '../services/queries';
import { userKey } from '../services/scope';
import { useServerAction, useUserPages } from './useServerData';

function withExchange(chat, { question, ...answer }) {
  const [newest, ...older] = chat.pages;
  if (newest.items.some(({ id }) => id === answer.id)) return chat;
  return { ...chat, pages: [{ ...newest, items: [answer, question, ...newest.items] }, ...older] };
}

/** The chat, newest first, and its two writes. An answer shows without waiting for a reload. */
export function useAssistant() {
  const key = userKey(...keys.assistant);
  const update = (change) => queryClient.setQueryData(key, (chat) => chat && change(chat));
  return {
    chat: useUserPages(keys.assistant, assistant.chatPage),
    ask: useServerAction(assistant.ask, {
      reloads: [keys.assistant],
      onSuccess: (answer) => update((chat) => withExchange(chat, answer)),
    }),
    clear: useServerAction(assistant.clear, { reloads: [keys.assistant] }),
  };
}
