import type { ChatContext } from '@shelf-audit/core';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { keys, queryClient } from '@/services/cache';
import { localDay } from '@/services/dates';

const threadQuery = (context: ChatContext) =>
  queryOptions({
    queryKey: keys.chat(context),
    queryFn: ({ signal }) => api.chatThread({ query: context }, { signal }),
  });

export function useThread(context: ChatContext) {
  const { queryKey } = threadQuery(context);
  const thread = useQuery(threadQuery(context));
  const question = useMutation({
    mutationFn: (text: string) => api.chat({ body: { ...context, text, today: localDay() } }),
    async onSuccess({ topic, ...answer }, text) {
      // A reload that began before the answer was stored would take it off the screen again.
      await queryClient.cancelQueries({ queryKey });
      const asked = { ...answer, id: `${answer.id}:question`, role: 'user' as const, text };
      queryClient.setQueryData(queryKey, (shown) =>
        shown && !shown.messages.some(({ id }) => id === answer.id)
          ? { ...shown, messages: [...shown.messages, asked, answer] }
          : shown,
      );
    },
  });
  return { thread, question };
}
