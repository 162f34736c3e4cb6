import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '../../components/ui';
import type { Forecast } from '../../lib/apiSchema.generated';
import { ForecastList } from './ForecastList';

interface ForecastSectionProps {
  horizon: Forecast['horizon'];
  forecasts: Forecast[];
}

/** Lists those of `forecasts` that have `horizon`, and renders nothing when none has. */
export function ForecastSection({ horizon, forecasts }: ForecastSectionProps): ReactElement | null {
  const { t } = useTranslation('weather');
  const rows = forecasts.filter((forecast) => forecast.horizon === horizon);
  if (rows.length === 0) return null;

  return (
    <Section title={t(`horizons.${horizon}`)}>
      <Card>
        <ForecastList forecasts={rows} />
      </Card>
    </Section>
  );
}
