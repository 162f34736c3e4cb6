import AsyncStorage from '@react-native-async-storage/async-storage';

import { useChatStore } from '../src/stores/chatStore';
import { useSettingsStore } from '../src/stores/settingsStore';

/** Restores the state of a fresh install. */
export async function resetStores(): Promise<void> {
  useChatStore.setState(useChatStore.getInitialState(), true);
  useSettingsStore.setState(useSettingsStore.getInitialState(), true);
  await AsyncStorage.clear();
}
