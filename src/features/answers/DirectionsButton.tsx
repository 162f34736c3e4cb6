import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/ui';
import { useAskQuery } from '../../hooks/useAskQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalName } from '../../hooks/useLocalName';
import type { NamedLocation, ParsedQuery } from '../../lib/apiSchema.generated';

interface DirectionsButtonProps extends Pick<ParsedQuery, 'from' | 'mode'> {
  to: NamedLocation;
}

/** The action of a list row that asks Ding for the route to the row's place. */
export function DirectionsButton({ from, to, mode }: DirectionsButtonProps): ReactElement {
  const { t } = useTranslation();
  const askQuery = useAskQuery();
  const isOnline = useIsOnline();
  const getLocalName = useLocalName();
  const label = t('directionsTo', { name: getLocalName(to) });
  const { name, nameZh, lat, lng } = to;
  const query: ParsedQuery = { intent: 'route', from, to: { name, nameZh, lat, lng }, mode };

  return (
    <IconButton
      icon="navigate-outline"
      color="accent"
      background="accentTint"
      label={label}
      disabled={!isOnline}
      onPress={() => askQuery(label, query)}
    />
  );
}
