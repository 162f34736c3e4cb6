import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Column, Row, Text } from '../../components/ui';
import { useLocalName } from '../../hooks/useLocalName';
import type { LineStatus } from '../../lib/apiSchema.generated';
import { formatClockTime } from '../../lib/singaporeTime';

/** What a line's state means for a journey: where, how long, and what runs instead. */
export function LineSummary({ lineStatus }: { lineStatus: LineStatus }): ReactElement {
  const { t } = useTranslation('rail');
  const getLocalName = useLocalName();
  const { affectedStations, towards, delayMin, opensAtIso, hasFreeBus, hasFreeShuttle } =
    lineStatus;
  const [from, ...laterNames] = affectedStations.map(getLocalName);
  const to = laterNames.at(-1);
  const details = [
    towards && t('towards', { station: getLocalName(towards) }),
    delayMin !== null && t('delay', { minutes: delayMin }),
    opensAtIso && t('opensAt', { time: formatClockTime(opensAtIso) }),
  ]
    .filter(Boolean)
    .join('\n');

  return (
    <>
      {from || details ? (
        <Column>
          {from ? <Text weight="medium">{to ? t('segment', { from, to }) : from}</Text> : null}
          {details ? (
            <Text variant="label" color="textSecondary">
              {details}
            </Text>
          ) : null}
        </Column>
      ) : null}
      {(hasFreeBus || hasFreeShuttle) && (
        <Row wrap gap="xs">
          {hasFreeBus && <Badge tone="accent" icon="bus-outline" label={t('freeBus')} />}
          {hasFreeShuttle && <Badge tone="accent" icon="bus-outline" label={t('freeShuttle')} />}
        </Row>
      )}
    </>
  );
}
