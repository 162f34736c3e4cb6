import { fireEvent, screen } from '@testing-library/react-native';

import { getScalePosition } from '../src/features/weather/airBands';
import { openCard, pressButton } from '../test/actions';
import { askForCard } from '../test/askForCard';
import {
  BEDOK,
  buildAirCard,
  buildBikeCard,
  buildCheckpoint,
  buildCheckpointCard,
  buildForecast,
  buildTaxiCard,
  buildWeatherCard,
} from '../test/builders/info';
import { advanceTime } from '../test/device';
import { getIsoTime } from '../test/time';

const CAUSEWAY_IMAGE = 'Traffic camera: Causeway';

describe('weather', () => {
  it('shows the place, condition and period in Chinese', async () => {
    const { cardElement } = await askForCard(buildWeatherCard(), 'zh');

    expect(cardElement).toHaveTextContent(/勿洛.*今天 08:00–10:00阵雨.*仅为预估/);
  });

  it('shows an unknown condition in English on a Chinese card', async () => {
    const selected = buildForecast({ condition: { name: 'Volcanic ash', symbol: 'unknown' } });
    const { cardElement } = await askForCard(buildWeatherCard({ selected }), 'zh');

    expect(cardElement).toHaveTextContent(/Volcanic ash/);
  });

  it('names the parts of the next 24 hours', async () => {
    const forecasts = [
      ['2027-01-08T12:00+08:00', '2027-01-08T18:00+08:00'],
      ['2027-01-08T18:00+08:00', '2027-01-09T06:00+08:00'],
      ['2027-01-09T06:00+08:00', '2027-01-09T12:00+08:00'],
    ].map(([startIso, endIso]) => buildForecast({ horizon: 'twentyFourHour', startIso, endIso }));
    const { cardElement } = await askForCard(buildWeatherCard({ forecasts }));

    expect(cardElement).toHaveTextContent(/Afternoon.*Overnight.*Morning/);
  });

  it('names the days of the outlook, and dates one that has passed', async () => {
    const forecasts = ['07', '09', '10'].map((day) =>
      buildForecast({ horizon: 'fourDay', startIso: `2027-01-${day}T00:00:00+08:00` }),
    );
    await askForCard(buildWeatherCard({ forecasts }));
    await openCard('weather');

    expect(screen.getAllByText(/^(7 Jan 2027|Tomorrow|Sunday)$/)).toHaveLength(3);
  });
});

describe('air quality', () => {
  it('states the band in words, and marks the regions without a reading', async () => {
    const { cardElement } = await askForCard(buildAirCard());
    await openCard('air');

    expect(cardElement).toHaveTextContent(/120Unhealthy/);
    expect(screen.getAllByText('No reading')).toHaveLength(4);
  });

  it('gives the health advice on the screen', async () => {
    await askForCard(buildAirCard());
    await openCard('air');

    expect(screen.getByText('Cut down on strenuous outdoor activity')).toBeOnTheScreen();
  });

  it.each([
    [0, 0],
    [101, 0.5],
    [151, 0.75],
    [900, 1],
  ])('puts the reading %i at position %f of the scale', (value, expected) => {
    expect(getScalePosition(buildAirCard().payload.primary.bands, value)).toBe(expected);
  });
});

describe('checkpoints', () => {
  it('switches between the two crossings', async () => {
    const tuas = buildCheckpoint({ id: 'tuas', cameraIds: ['4703'] });
    await askForCard(buildCheckpointCard([buildCheckpoint(), tuas]));
    await openCard('checkpoint');
    fireEvent.press(screen.getByRole('radio', { name: 'Tuas' }));

    expect(screen.getByLabelText('Traffic camera: Second Link').props.source.uri).toContain(
      '/cameras/4703',
    );
  });

  it('reports a picture that failed to load, and retries after a minute', async () => {
    await askForCard(buildCheckpointCard());
    fireEvent(screen.getByLabelText(CAUSEWAY_IMAGE), 'error');
    expect(screen.getByText('No picture right now')).toBeOnTheScreen();

    await advanceTime(60_000);
    expect(screen.getByLabelText(CAUSEWAY_IMAGE)).toBeOnTheScreen();
  });

  it('shows no current picture on an old card', async () => {
    await askForCard({ ...buildCheckpointCard(), sourceTime: getIsoTime(-60) });

    expect(screen.queryByLabelText(CAUSEWAY_IMAGE)).not.toBeOnTheScreen();
  });
});

describe('taxi stands and bicycle parking', () => {
  it('asks for walking directions to a stand', async () => {
    const { api } = await askForCard(buildTaxiCard());
    await openCard('taxi');
    await pressButton('Directions to Bedok Mall');

    expect(api.listRequests('/ask').at(-1).body.selectedQuery).toMatchObject({
      intent: 'route',
      mode: 'walk',
      from: BEDOK,
      to: { name: 'Bedok Mall' },
    });
  });

  it('lists the stands without a count when vacancies are unavailable', async () => {
    await askForCard(buildTaxiCard({ feedStatus: 'unavailable', vacantTaxiCount: null }));
    await openCard('taxi');

    expect(screen.getByText('Stand S16 · New Upp Changi Rd')).toBeOnTheScreen();
    expect(screen.getByText("Couldn't get live data, try again")).toBeOnTheScreen();
    expect(screen.queryByText(/vacant/)).not.toBeOnTheScreen();
  });

  it("shows a bicycle site's distance, lots and shelter", async () => {
    const { cardElement } = await askForCard(buildBikeCard());

    expect(cardElement).toHaveTextContent(/Bedok MRT Exit A60 m30 lots · Racks.*10 sheltered/);
  });
});
