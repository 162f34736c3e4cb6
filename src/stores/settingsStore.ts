import { create } from 'zustand';

import type { LanguageSetting } from '../lib/language';

interface SettingsState {
  lang: LanguageSetting;
}

export const useSettingsStore = create<SettingsState>()(() => ({ lang: 'auto' }));
