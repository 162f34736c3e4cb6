import type { Settings } from '../lib/settings';
import { updateSettings, useSettingsStore } from '../stores/settingsStore';

export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  return [useSettingsStore(), updateSettings];
}
