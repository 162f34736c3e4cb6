import { dismissSnackbar, useSnackbarStore, type Snackbar } from '../stores/snackbarStore';

function undoSnackbar(snackbar: Snackbar): void {
  dismissSnackbar(snackbar);
  snackbar.onUndo?.();
}

export function useSnackbars(): [Snackbar[], (snackbar: Snackbar) => void] {
  return [useSnackbarStore(({ snackbars }) => snackbars), undoSnackbar];
}
