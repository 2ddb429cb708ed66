import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useSession } from '../../context/SessionContext';
import { readChatValue, writeChatValue } from '../../services/chat/chatStorage';

/** The composer's text, kept across restarts. `suggestedText` is appended to a stored draft. */
export function useDraft(conversationId: string, suggestedText = '') {
  const session = useSession();
  const [text, setText] = useState<string | null>(null);

  useEffect(() => {
    void readChatValue(session, `drafts/${conversationId}`, z.string()).then(storedText =>
      setText(typedText => {
        const draft = typedText ?? storedText ?? '';
        return draft.includes(suggestedText) ? draft : `${draft}\n${suggestedText}`.trimStart();
      }),
    );
  }, [session, conversationId, suggestedText]);

  function changeText(nextText: string) {
    setText(nextText);
    writeChatValue(session, `drafts/${conversationId}`, nextText);
  }

  return { text: text ?? '', changeText };
}
