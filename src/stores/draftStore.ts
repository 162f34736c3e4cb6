import { create } from 'zustand';

/** The unsent text of the chat's input. */
export const useDraftStore = create<{ text: string }>()(() => ({ text: '' }));

export function saveDraft(text: string): void {
  useDraftStore.setState({ text });
}
