import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '../../components/ui';
import type { StationDetail, StationTopic } from '../../lib/apiSchema.generated';
import { CrowdRow } from './CrowdRow';
import { ExitsSection } from './ExitsSection';
import { TrainTimesSection } from './TrainTimes';

const SECTION_NAMES = ['crowd', 'times', 'exits'] as const;
type SectionName = (typeof SECTION_NAMES)[number];

export const SECTIONS_BY_TOPIC: Record<StationTopic, SectionName> = {
  firstTrain: 'times',
  lastTrain: 'times',
  trainTimes: 'times',
  crowd: 'crowd',
  exits: 'exits',
  lifts: 'exits',
};

/** Everything about a station, starting with the section that the question asked for. */
export function StationSections({ station }: { station: StationDetail }): ReactElement[] {
  const { t } = useTranslation('rail');
  const sections: Record<SectionName, ReactElement> = {
    crowd: (
      <Section key="crowd" title={t('topics.crowd')}>
        <Card>
          {station.platforms.map((platform) => (
            <CrowdRow key={platform.code} platform={platform} variant="body" />
          ))}
        </Card>
      </Section>
    ),
    times: <TrainTimesSection key="times" times={station.times} />,
    exits: <ExitsSection key="exits" station={station} />,
  };
  const orderedNames = new Set([SECTIONS_BY_TOPIC[station.topic], ...SECTION_NAMES]);
  return Array.from(orderedNames, (name) => sections[name]);
}
