import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Icon, Pulse, Row, Text, Touchable } from '../../components/ui';
import { instances } from '../../i18n';
import type { Language } from '../../lib/language';
import { createStylesHook, radius, spacing } from '../../theme';

interface ListeningViewProps {
  status: 'starting' | 'listening';
  /** The spoken language, which can differ from the UI language. */
  language: Language;
  interimText: string;
  onStop: () => void;
}

export function ListeningView({
  status,
  language,
  interimText,
  onStop,
}: ListeningViewProps): ReactElement {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const isListening = status === 'listening';
  const question = instances[language].t('suggestions.route', { ns: 'chat' });

  return (
    <Column gap="xl" style={styles.container}>
      {/* Not a live region: the microphone would transcribe the screen reader. */}
      <Column gap="xs">
        <Text variant="title" centered>
          {interimText || t(status)}
        </Text>
        <Text color="textSecondary" centered>
          {interimText ? t('sendHint') : t('example', { question })}
        </Text>
      </Column>
      <Column style={styles.microphone}>
        {isListening && <Pulse style={styles.halo} />}
        <Touchable
          aria-label={t('stop')}
          disabled={!isListening}
          onPress={onStop}
          style={styles.button}
        >
          <Icon name={interimText ? 'arrow-up' : 'mic'} size={32} color="onAccent" />
        </Touchable>
      </Column>
      <Row gap="xs" justify="center">
        <Icon name="lock-closed-outline" size={14} />
        <Text variant="caption" color="textSecondary" style={styles.privacy}>
          {t('privacy')}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { paddingTop: spacing.lg },
  microphone: { alignSelf: 'center', padding: spacing.lg },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  button: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
  privacy: { flexShrink: 1 },
}));
