import { useTranslation } from 'react-i18next';

import { useLocalName } from '../../hooks/useLocalName';
import type { TrainHeading } from '../../lib/apiSchema.generated';

/** Returns a function that words a heading: "To Jurong East" or "Clockwise via Promenade". */
export function useHeadingLabel(): (heading: TrainHeading) => string {
  const { t } = useTranslation('rail');
  const getLocalName = useLocalName();
  return ({ kind, terminus, via }) => {
    const heading = t(`headings.${kind}`, { terminus: getLocalName(terminus) });
    return via ? t('headingVia', { heading, via: getLocalName(via) }) : heading;
  };
}
