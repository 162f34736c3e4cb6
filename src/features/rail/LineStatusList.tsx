import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LineBadge } from '../../components/transit';
import { Badge, Card, Column, ListGroup, ListItem, Row, Text } from '../../components/ui';
import type { FeedStatus, LineStatus } from '../../lib/apiSchema.generated';
import { formatClockTime } from '../../lib/singaporeTime';

import { AffectedStations } from './AffectedStations';
import { LineMessages } from './LineMessages';
import { hasDetails, sortBySeverity, useStateAppearance, type LineStatusProps } from './lineStatus';
import { LineSummary } from './LineSummary';
import { StateHeadline } from './StateHeadline';

interface LineStatusListProps {
  lines: readonly LineStatus[];
  feedStatus: FeedStatus;
}

function LineCard({ lineStatus, feedStatus }: LineStatusProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID={`line-${lineStatus.line}`}>
      <Row gap="md">
        <LineBadge line={lineStatus.line} />
        <Text fill role="heading" weight="medium">
          {t(`lines.${lineStatus.line}`)}
        </Text>
      </Row>
      <StateHeadline variant="display" state={lineStatus.status} feedStatus={feedStatus} />
      <LineSummary lineStatus={lineStatus} />
      <LineMessages lineStatus={lineStatus} />
      <AffectedStations lineStatus={lineStatus} />
    </Card>
  );
}

function LineRow({ lineStatus, feedStatus }: LineStatusProps): ReactElement {
  const { t } = useTranslation(['rail', 'common']);
  const { line, status, opensAtIso } = lineStatus;
  const appearance = useStateAppearance(status, feedStatus);
  return (
    <ListItem
      leading={
        <Column style={styles.badge}>
          <LineBadge line={line} />
        </Column>
      }
      title={t(`common:lines.${line}`)}
      subtitle={opensAtIso ? t('opensAt', { time: formatClockTime(opensAtIso) }) : undefined}
      value={<Badge {...appearance} />}
    />
  );
}

/** A card for a single line and for each line with something to report, then a row for the rest. */
export function LineStatusList({ lines, feedStatus }: LineStatusListProps): ReactElement {
  const cardLines = lines.length === 1 ? lines : sortBySeverity(lines.filter(hasDetails));
  const rowLines = lines.filter((lineStatus) => !cardLines.includes(lineStatus));

  return (
    <Column gap="md">
      {cardLines.map((lineStatus) => (
        <LineCard key={lineStatus.line} lineStatus={lineStatus} feedStatus={feedStatus} />
      ))}
      {rowLines.length > 0 && (
        <ListGroup>
          {rowLines.map((lineStatus) => (
            <LineRow key={lineStatus.line} lineStatus={lineStatus} feedStatus={feedStatus} />
          ))}
        </ListGroup>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Fits the five letters of an LRT line, so that the names align.
  badge: { minWidth: 64 },
});
