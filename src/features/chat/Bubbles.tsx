import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Pulse, Row, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { createStylesHook, radius, spacing, typography, useIsTextLarge } from '../../theme';
import { Ding } from '../mascot/Ding';
import type { Expression } from '../mascot/dingSvg';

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

interface BotBubbleProps {
  expression?: Expression;
  children: ReactNode;
}

export function BotBubble({ expression, children }: BotBubbleProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();

  return (
    <Row align="flex-start" gap="sm">
      {!isTextLarge && <Ding size={36} expression={expression} />}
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

export function JokeBubble({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('chat');

  return (
    <BotBubble expression="laughing">
      <Column gap="xs">
        <Text variant="caption" weight="medium" color="accent">
          {t('jokeTitle')}
        </Text>
        <Text selectable>{text}</Text>
      </Column>
    </BotBubble>
  );
}

export function TypingBubble(): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();

  return (
    <BotBubble expression="thinking">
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
