import { create } from 'zustand';

import type { Settings } from '../lib/settings';

export const useSettingsStore = create<Settings>()(() => ({
  lang: 'auto',
  locationOn: true,
  jokesOn: true,
  jokeCount: 0,
}));

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
