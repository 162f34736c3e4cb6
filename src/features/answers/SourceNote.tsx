import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Text } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n';
import { formatClockTimeWithSeconds, formatTimestamp } from '../../lib/singaporeTime';

import { isStale } from './freshness';

interface SourceNoteProps {
  card: { sourceTime: string; isEstimate: boolean };
  /** For data that refreshes more often than once a minute. */
  showsSeconds?: boolean;
}

/** The source time of a card, worded "as of" once it is stale or offline, and the estimate note. */
export function SourceNote({ card, showsSeconds = false }: SourceNoteProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useNow();
  const isOnline = useIsOnline();
  const isCurrent = isOnline && !isStale(card.sourceTime, nowMs);
  const time =
    isCurrent && showsSeconds
      ? formatClockTimeWithSeconds(card.sourceTime)
      : formatTimestamp(card.sourceTime, nowMs, language);

  return (
    <Row wrap columnGap="lg" justify="space-between">
      <Text variant="caption" color="textSecondary">
        {t(isCurrent ? 'updatedAt' : 'asOf', { time })}
      </Text>
      {card.isEstimate && (
        <Text variant="caption" color="textSecondary">
          {t('estimateNote')}
        </Text>
      )}
    </Row>
  );
}
