import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '../../components/ui';
import { VoiceSheet } from './VoiceSheet';

interface MicButtonProps {
  disabled: boolean;
  onFinalText: (text: string) => void;
  /** Called once the sheet has closed, when an input can take the focus. */
  onTypeInstead: () => void;
}

/** A modal holds the window focus until it has faded out, and Android has no event for that. */
const SHEET_FADE_MS = 300;

export function MicButton({ disabled, onFinalText, onTypeInstead }: MicButtonProps): ReactElement {
  const { t } = useTranslation('voice');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function submitText(text: string): void {
    setIsSheetOpen(false);
    onFinalText(text);
  }

  function switchToTyping(): void {
    setIsSheetOpen(false);
    setTimeout(onTypeInstead, SHEET_FADE_MS);
  }

  return (
    <>
      <IconButton
        icon="mic-outline"
        label={t('start')}
        color="accent"
        disabled={disabled}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <VoiceSheet
          onFinalText={submitText}
          onTypeInstead={switchToTyping}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
