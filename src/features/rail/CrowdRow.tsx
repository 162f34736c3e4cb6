import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineBadge } from '../../components/transit';
import { Icon, Row, Text, ValueRow } from '../../components/ui';
import type { CrowdLevel, PlatformCrowd } from '../../lib/apiSchema.generated';
import { formatClockTime } from '../../lib/singaporeTime';
import type { ColorName } from '../../theme';

interface CrowdRowProps {
  platform: PlatformCrowd;
  variant: 'title' | 'body';
}

const FIGURE_INDEXES = [0, 1, 2];

const LEVEL_STYLES: Record<CrowdLevel, { color: ColorName; figureCount: number }> = {
  low: { color: 'good', figureCount: 1 },
  moderate: { color: 'caution', figureCount: 2 },
  high: { color: 'critical', figureCount: 3 },
  closed: { color: 'textSecondary', figureCount: 0 },
  unknown: { color: 'textSecondary', figureCount: 0 },
};

export function CrowdRow({ platform, variant }: CrowdRowProps): ReactElement {
  const { t } = useTranslation('rail');
  const { line, level, timeIso, isForecast } = platform;
  const { color, figureCount } = LEVEL_STYLES[level];

  const figures = FIGURE_INDEXES.map((index) => (
    <Icon key={index} name="person" size={16} color={index < figureCount ? color : 'hairline'} />
  ));

  return (
    <ValueRow accessible leading={<LineBadge line={line} />} value={<Row>{figures}</Row>}>
      <Text variant={variant} weight="medium" color={color}>
        {t(`crowdLevels.${level}`)}
      </Text>
      {timeIso ? (
        <Text variant="caption" color="textSecondary">
          {t(isForecast ? 'forecastFor' : 'measuredAt', { time: formatClockTime(timeIso) })}
        </Text>
      ) : null}
    </ValueRow>
  );
}
