import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/ui';
import { useLocalName } from '../../hooks/useLocalName';
import type { Route } from '../../lib/apiSchema.generated';
import type { Tone } from '../../theme';

interface RouteNotice {
  icon: IconName;
  tone: Tone;
  text: string;
}

export function useRouteNotices({ disruption, timing, rainArea }: Route): RouteNotice[] {
  const { t } = useTranslation(['journey', 'common']);
  const getLocalName = useLocalName();
  const notices: RouteNotice[] = [];

  if (disruption) {
    const text = t('disruption', {
      line: t(`common:lines.${disruption.line}`),
      from: getLocalName(disruption.from),
      to: getLocalName(disruption.to),
    });
    notices.push({ icon: 'warning-outline', tone: 'critical', text });
  }
  if (timing === 'tooLate' || timing === 'nextMorning') {
    notices.push({ icon: 'time-outline', tone: 'caution', text: t(timing) });
  }
  if (rainArea) {
    const text = t('rain', { area: getLocalName(rainArea) });
    notices.push({ icon: 'umbrella-outline', tone: 'caution', text });
  }
  return notices;
}
