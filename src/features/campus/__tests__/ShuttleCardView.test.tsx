import { screen } from '@testing-library/react-native';

import { buildShuttleCard, buildShuttleService } from '../../../../test/builders/campus';
import { renderWithProviders } from '../../../../test/render';
import { ShuttleCardView } from '../ShuttleCardView';

async function renderCard(serviceOverrides = {}, options = {}) {
  const card = buildShuttleCard({
    routeId: 'D2',
    services: [buildShuttleService(serviceOverrides)],
  });
  await renderWithProviders(<ShuttleCardView card={card} onPress={jest.fn()} />, options);
  return screen.getByTestId('card-shuttle');
}

describe('ShuttleCardView', () => {
  it('labels the minutes as estimates and shows the headway beside them', async () => {
    expect(await renderCard()).toHaveTextContent(
      /~2min~8minEvery 6 min.*Estimated from the schedule/,
    );
  });

  it('offers the public buses next to the stop', async () => {
    expect(await renderCard()).toHaveTextContent(/Public buses at Museum · 330 m/);
    expect(screen.getByText('4 min')).toBeVisible();
  });

  it('says when the headway is not known', async () => {
    expect(await renderCard({ headwayMin: null, etaIsos: [] })).toHaveTextContent(
      /frequency not known/,
    );
  });

  it('says when the last bus is not known', async () => {
    expect(await renderCard({ lastBus: null })).toHaveTextContent(/Last bus not known/);
  });

  it('has Chinese labels', async () => {
    expect(await renderCard({}, { language: 'zh' })).toHaveTextContent(
      /每 6 分钟一班.*按时刻表估计/,
    );
  });
});
