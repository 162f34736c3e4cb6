import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet, Button, Column, SegmentedControl } from '../../components/ui';
import { useLanguage } from '../../i18n';
import { RecognitionAttempt } from './RecognitionAttempt';

interface VoiceSheetProps {
  onFinalText: (text: string) => void;
  onTypeInstead: () => void;
  onClose: () => void;
}

// Each language is named in itself, so that its speakers find it in either UI language.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'zh', label: '华语' },
] as const;

/** Listens while it is mounted. Recognizers need the language before the speech, hence the switch. */
export function VoiceSheet({ onFinalText, onTypeInstead, onClose }: VoiceSheetProps): ReactElement {
  const { t } = useTranslation('voice');
  const [language, setLanguage] = useState(useLanguage());
  const [attemptIndex, setAttemptIndex] = useState(0);

  return (
    <BottomSheet visible title={t('start')} onClose={onClose}>
      <SegmentedControl
        label={t('spokenLanguage')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      <Column justify="center" style={styles.attempt}>
        <RecognitionAttempt
          key={`${language}:${attemptIndex}`}
          language={language}
          onFinalText={onFinalText}
          onRetry={() => setAttemptIndex(attemptIndex + 1)}
          onClose={onClose}
        />
      </Column>
      <Button variant="plain" label={t('typeInstead')} onPress={onTypeInstead} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Keeps the language switch in one position when the status changes.
  attempt: { minHeight: 280 },
});
