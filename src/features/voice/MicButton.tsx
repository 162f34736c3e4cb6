import type { ReactElement } from 'react';

interface MicButtonProps {
  disabled: boolean;
  /** Replaces the composer's draft. */
  onInterimText: (text: string) => void;
  /** Sends the text as a question. */
  onFinalText: (text: string) => void;
}

export function MicButton(_props: MicButtonProps): ReactElement | null {
  return null;
}
