import { useState } from 'react';

import { useCallable } from '@/hooks/common/useCallable';

import { useRequestId } from './useRequestId';

/** The draft stays in the field until the server has confirmed it. */
export function useMessageComposer(ticketId: string) {
  const [text, setText] = useState('');
  const { getRequestId, discardRequestId } = useRequestId();
  const { mutate, isPending, error } = useCallable('sendSupportMessage', {
    onSuccess(_response, { text: sentText }) {
      discardRequestId();
      // The member may have kept typing while the request was in flight.
      setText((draft) =>
        draft.startsWith(sentText) ? draft.slice(sentText.length).trimStart() : draft,
      );
    },
  });

  function sendMessage() {
    mutate({ requestId: getRequestId({ text }), ticketId, text });
  }

  return { text, setText, hasDraft: text.trim() !== '', sendMessage, isSending: isPending, error };
}
