import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import type { MapFocus } from '../../lib/mapFocus';

export function ShowOnMapButton({ focus }: { focus: MapFocus }): ReactElement {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  return <Button icon="map-outline" label={t('showOnMap')} onPress={() => showOnMap(focus)} />;
}
