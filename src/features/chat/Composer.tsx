import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { Column, IconButton, Row, Text } from '../../components/ui';
import {
  createStylesHook,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  typography,
  useColors,
} from '../../theme';
import { MicButton } from '../voice/MicButton';

interface ComposerProps {
  /** Disables sending. The draft remains editable. */
  disabled: boolean;
  onSend: (text: string) => void;
}

const MAX_QUESTION_LENGTH = 500;

/** The input is uncontrolled and has no `maxLength`: either would interrupt pinyin input on iOS. */
export function Composer({ disabled, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation('chat');
  const colors = useColors();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState('');
  const [transcript, setTranscript] = useState('');
  const isTooLong = draft.trim().length > MAX_QUESTION_LENGTH;
  const isSendable = canSend(draft);

  function canSend(text: string): boolean {
    const { length } = text.trim();
    return !disabled && length > 0 && length <= MAX_QUESTION_LENGTH;
  }

  function sendText(text: string): void {
    if (!canSend(text)) return;
    onSend(text.trim());
    inputRef.current?.clear();
    showTranscript('');
  }

  // An uncontrolled input takes new text only by remounting, so `transcript` is also its key.
  function showTranscript(text: string): void {
    setTranscript(text);
    setDraft(text);
  }

  return (
    <Column gap="xs" style={styles.composer}>
      {isTooLong && (
        <Text role="alert" variant="label" color="critical">
          {t('questionTooLong', { maxLength: MAX_QUESTION_LENGTH })}
        </Text>
      )}
      <Row gap="sm">
        <Row fill style={styles.field}>
          <TextInput
            key={transcript}
            ref={inputRef}
            testID="question-input"
            aria-label={t('questionLabel')}
            defaultValue={transcript}
            placeholder={t('questionPlaceholder')}
            placeholderTextColor={colors.textSecondary}
            autoCapitalize="none"
            enterKeyHint="send"
            maxFontSizeMultiplier={2}
            onChangeText={setDraft}
            onSubmitEditing={() => sendText(draft)}
            style={styles.input}
          />
          <MicButton
            disabled={disabled}
            onInterimText={showTranscript}
            onFinalText={(text) => (canSend(text) ? sendText(text) : showTranscript(text))}
          />
        </Row>
        <IconButton
          icon="arrow-up"
          label={t('send')}
          color={isSendable ? 'onAccent' : 'textSecondary'}
          background={isSendable ? 'accentFill' : 'hairline'}
          disabled={!isSendable}
          onPress={() => sendText(draft)}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  composer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  field: {
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
