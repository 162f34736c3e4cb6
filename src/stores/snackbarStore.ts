import { create } from 'zustand';

export interface Snackbar {
  /** A snackbar replaces an earlier one with the same key. */
  key: string;
  message: string;
  onUndo?: () => void;
}

const SNACKBAR_DURATION_MS = 5000;

export const useSnackbarStore = create<{ snackbars: Snackbar[] }>()(() => ({ snackbars: [] }));

export function dismissSnackbar(snackbar: Snackbar): void {
  useSnackbarStore.setState(({ snackbars }) => ({
    snackbars: snackbars.filter((other) => other !== snackbar),
  }));
}

/** Each snackbar has its own timeout, so a second deletion does not shorten the first one's undo. */
export function showSnackbar(snackbar: Snackbar): void {
  useSnackbarStore.setState(({ snackbars }) => ({
    snackbars: [...snackbars.filter(({ key }) => key !== snackbar.key), snackbar],
  }));
  setTimeout(() => dismissSnackbar(snackbar), SNACKBAR_DURATION_MS);
}
