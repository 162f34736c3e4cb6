import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { Column, IconButton, Row, Text } from '../../components/ui';
import { useDraft } from '../../hooks/useMessages';
import {
  createStylesHook,
  MAX_FONT_SCALE,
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
  const [draft, setDraft] = useDraft();
  const [initialDraft] = useState(draft);
  const question = draft.trim();
  const isTooLong = question.length > MAX_QUESTION_LENGTH;
  const isSendable = !disabled && question !== '' && !isTooLong;

  function sendDraft(): void {
    if (!isSendable) return;
    onSend(question);
    inputRef.current?.clear();
    setDraft('');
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
            ref={inputRef}
            testID="question-input"
            aria-label={t('questionLabel')}
            defaultValue={initialDraft}
            placeholder={t('questionPlaceholder')}
            placeholderTextColor={colors.textSecondary}
            autoCapitalize="none"
            enterKeyHint="send"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onChangeText={setDraft}
            onSubmitEditing={sendDraft}
            style={styles.input}
          />
          <MicButton
            disabled={disabled}
            onFinalText={(text) => onSend(text.slice(0, MAX_QUESTION_LENGTH))}
            onTypeInstead={() => inputRef.current?.focus()}
          />
        </Row>
        <IconButton
          icon="arrow-up"
          label={t('send')}
          color={isSendable ? 'onAccent' : 'textSecondary'}
          background={isSendable ? 'accentFill' : 'hairline'}
          disabled={!isSendable}
          onPress={sendDraft}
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
