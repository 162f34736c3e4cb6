import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Text } from '../../components/ui';
import type { LineStatus } from '../../lib/apiSchema.generated';
import { createStylesHook, radius, spacing } from '../../theme';

interface LineMessagesProps {
  lineStatus: LineStatus;
  maxLineCount?: number;
}

/** The operator's own words, which are published only in English. */
export function LineMessages({ lineStatus, maxLineCount }: LineMessagesProps): ReactElement[] {
  const { t } = useTranslation('rail');
  const styles = useStyles();
  const { message, notices } = lineStatus;
  const texts = message ? [message, ...notices] : notices;

  return texts.map((text) => (
    <Column key={text} gap="xs" style={styles.message}>
      <Text variant="caption" weight="medium" color="textSecondary">
        {t(text === message ? 'operatorMessage' : 'notice')}
      </Text>
      <Text variant="label" numberOfLines={maxLineCount} accessibilityLanguage="en">
        {text}
      </Text>
    </Column>
  ));
}

const useStyles = createStylesHook((colors) => ({
  message: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.tile },
}));
