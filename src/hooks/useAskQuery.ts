import { useNavigation } from '@react-navigation/native';

import { useLanguage } from '../i18n';
import type { ParsedQuery } from '../lib/apiSchema.generated';
import type { StackNavigation } from '../lib/routes';
import { useAsk } from './useAsk';

/** Returns a function that opens Chat and asks `selectedQuery`, with `label` as the user's message. */
export function useAskQuery(): (label: string, selectedQuery: ParsedQuery) => void {
  const navigation = useNavigation<StackNavigation>();
  const lang = useLanguage();
  const { askQuestion } = useAsk();

  return (label, selectedQuery) => {
    askQuestion({ text: label, lang, selectedQuery });
    navigation.navigate('Tabs', { screen: 'Chat' }, { pop: true });
  };
}
