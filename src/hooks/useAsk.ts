import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { instances, jokes } from '../i18n';
import type { AskResponse } from '../lib/apiSchema.generated';
import type { ChatMessage, Question } from '../lib/chatMessage';
import { isJokeDue } from '../lib/jokeRule';
import { getAnswerLanguage } from '../lib/language';
import { removeMessage } from '../stores/chatStore';
import { updateSettings, useSettingsStore } from '../stores/settingsStore';
import { useAdapters } from './useAdapters';
import { useFetchAnswer } from './useFetchAnswer';
import { useAppendMessage } from './useMessages';

export interface AskActions {
  /** Asks typed or spoken text, in the language that the text and the settings select. */
  askText: (text: string) => void;
  askQuestion: (question: Question) => void;
  /** Asks a question whose user message is already in the chat. */
  sendQuestion: (question: Question) => void;
  /** Removes a failure message and sends its question again. */
  retryMessage: (message: ChatMessage) => void;
}

const ASK_MUTATION_KEY = ['ask'];

/** Returns the next joke and records it as told, or undefined when none is due. */
function takeJoke(answer: AskResponse, nowMs: number): string | undefined {
  const settings = useSettingsStore.getState();
  if (!isJokeDue(answer, settings, nowMs)) return undefined;
  updateSettings({ lastJokeAt: new Date(nowMs).toISOString(), jokeCount: settings.jokeCount + 1 });
  return jokes[answer.lang][settings.jokeCount % jokes[answer.lang].length];
}

export function useIsAwaitingAnswer(): boolean {
  return useIsMutating({ mutationKey: ASK_MUTATION_KEY }) > 0;
}

export function useAsk(onAnswer?: (answer: AskResponse) => void): AskActions {
  const { clock } = useAdapters();
  const fetchAnswer = useFetchAnswer();
  const appendMessage = useAppendMessage();
  const { mutate: sendQuestion } = useMutation({
    mutationKey: ASK_MUTATION_KEY,
    // Mutations in one scope run serially: answers keep their order and follow-ups their context.
    scope: { id: 'ask' },
    mutationFn: fetchAnswer,
    onSuccess: (answer, question) => {
      const pendingQuestion = answer.clarification?.kind === 'savedPlace' ? question : undefined;
      const joke = takeJoke(answer, clock.now());
      appendMessage({ role: 'bot', ...answer, pendingQuestion, joke });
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

    return { askText, askQuestion, sendQuestion, retryMessage };
  }, [appendMessage, sendQuestion]);
}
