import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { instances } from '../i18n';
import type { AskRequest, AskResponse } from '../lib/apiSchema.generated';
import type { ChatMessage, Question } from '../lib/chatMessage';
import { getAnswerLanguage } from '../lib/language';
import { fetchAnswer } from '../services/api/endpoints';
import { removeMessage, useChatStore } from '../stores/chatStore';
import { useSettingsStore } from '../stores/settingsStore';
import { useAdapters } from './useAdapters';
import { useAppendMessage } from './useMessages';

export interface AskActions {
  /** Asks typed or spoken text, in the language that the text and the settings select. */
  askText: (text: string) => void;
  askQuestion: (question: Question) => void;
  /** Removes a failure message and sends its question again. */
  retryMessage: (message: ChatMessage) => void;
}

const ASK_MUTATION_KEY = ['ask'];

function buildAskRequest(question: Question): AskRequest {
  const lastAnswer = useChatStore.getState().messages.findLast(({ query }) => query);
  return { ...question, previousQuery: lastAnswer?.query };
}

export function useIsAwaitingAnswer(): boolean {
  return useIsMutating({ mutationKey: ASK_MUTATION_KEY }) > 0;
}

export function useAsk(onAnswer?: (answer: AskResponse) => void): AskActions {
  const { transport } = useAdapters();
  const appendMessage = useAppendMessage();
  const { mutate: sendQuestion } = useMutation({
    mutationKey: ASK_MUTATION_KEY,
    // Mutations in one scope run serially: answers keep their order and follow-ups their context.
    scope: { id: 'ask' },
    mutationFn: (question: Question) => fetchAnswer(transport, buildAskRequest(question)),
    onSuccess: (answer) => {
      appendMessage({ role: 'bot', ...answer });
      onAnswer?.(answer);
    },
    onError: (_error, failedQuestion) => {
      const { lang } = failedQuestion;
      const text = instances[lang].t('requestFailed');
      appendMessage({ role: 'bot', text, lang, cards: [], failedQuestion });
    },
  });

  return useMemo(() => {
    function askQuestion(question: Question): void {
      appendMessage({ role: 'user', text: question.text, lang: question.lang, cards: [] });
      sendQuestion(question);
    }

    function askText(text: string): void {
      askQuestion({ text, lang: getAnswerLanguage(useSettingsStore.getState().lang, text) });
    }

    function retryMessage({ id, failedQuestion }: ChatMessage): void {
      if (!failedQuestion) return;
      removeMessage(id);
      sendQuestion(failedQuestion);
    }

    return { askText, askQuestion, retryMessage };
  }, [appendMessage, sendQuestion]);
}
