import type { LinkingOptions } from '@react-navigation/native';

import type { StackParamList } from '../lib/routes';

/** `sampai://chat` is the only deep link. Other screens need parameters that a URL cannot carry. */
export const linking: LinkingOptions<StackParamList> = {
  prefixes: ['sampai://'],
  config: { screens: { Tabs: { screens: { Chat: 'chat' } } } },
};
