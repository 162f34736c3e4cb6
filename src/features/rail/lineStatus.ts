import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/ui';
import type { FeedStatus, LineState, LineStatus } from '../../lib/apiSchema.generated';
import type { Tone } from '../../theme';

interface StateAppearance {
  label: string;
  tone: Tone;
  icon: IconName;
}

export interface LineStatusProps {
  lineStatus: LineStatus;
  feedStatus: FeedStatus;
}

export const STATES_BY_SEVERITY: LineState[] = [
  'disrupted',
  'delayed',
  'unknown',
  'normal',
  'closed',
];

export const STATE_STYLES: Record<LineState, Omit<StateAppearance, 'label'>> = {
  disrupted: { tone: 'critical', icon: 'close-circle' },
  delayed: { tone: 'caution', icon: 'alert-circle' },
  unknown: { tone: 'neutral', icon: 'help-circle' },
  normal: { tone: 'good', icon: 'checkmark-circle' },
  closed: { tone: 'neutral', icon: 'moon' },
};

export function hasIncident({ status }: LineStatus): boolean {
  return status === 'disrupted' || status === 'delayed';
}

/** True when there is more to show about the line than its state. */
export function hasDetails(lineStatus: LineStatus): boolean {
  const { message, notices, hasFreeBus, hasFreeShuttle } = lineStatus;
  return (
    hasIncident(lineStatus) ||
    message !== null ||
    notices.length > 0 ||
    hasFreeBus ||
    hasFreeShuttle
  );
}

export function sortBySeverity(lines: readonly LineStatus[]): LineStatus[] {
  return [...lines].sort(
    (left, right) =>
      STATES_BY_SEVERITY.indexOf(left.status) - STATES_BY_SEVERITY.indexOf(right.status),
  );
}

/** A line is shown as normal only while `feedStatus` is live. */
export function useStateAppearance(state: LineState, feedStatus: FeedStatus): StateAppearance {
  const { t } = useTranslation('rail');
  if (state === 'normal' && feedStatus !== 'live') {
    return { ...STATE_STYLES.unknown, label: t('lastSeenNormal') };
  }
  return { ...STATE_STYLES[state], label: t(`states.${state}`) };
}
