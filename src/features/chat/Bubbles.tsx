import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pulse, Row, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { createStylesHook, radius, spacing, typography } from '../../theme';
import { Ding } from '../mascot/Ding';
import { getDayPeriod } from './greeting';

const DOT_DELAYS_MS = [0, 160, 320];

export function UserBubble({ text }: { text: string }): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.bubble, styles.user]}>
      <Text selectable color="onAccent">
        {text}
      </Text>
    </View>
  );
}

export function BotBubble({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();

  return (
    <Row align="flex-start" gap="sm">
      <Ding size={32} />
      <View style={[styles.bubble, styles.bot]}>{children}</View>
    </Row>
  );
}

export function GreetingBubble(): ReactElement {
  const { t } = useTranslation('chat');
  const dayPeriod = getDayPeriod(useNow());

  return (
    <BotBubble>
      <Text>{t('greetingMessage', { greeting: t(`greeting.${dayPeriod}`) })}</Text>
    </BotBubble>
  );
}

export function TypingBubble(): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();

  return (
    <BotBubble>
      <Row
        accessible
        role="progressbar"
        testID="typing-indicator"
        aria-label={t('typing')}
        gap="xs"
        style={styles.dots}
      >
        {DOT_DELAYS_MS.map((delayMs) => (
          <Pulse key={delayMs} delayMs={delayMs} style={styles.dot} />
        ))}
      </Row>
    </BotBubble>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
  },
  user: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.accentFill,
  },
  bot: {
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.card,
  },
  dots: { height: typography.body.lineHeight },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.textSecondary,
  },
}));
