import { listShownStops } from '../campusContent';

const LOOP_ROUTE = { firstBus: '0700', stopIds: ['museum', 'library', 'museum'] };
const WEEKEND_ROUTE = { firstBus: null, stopIds: ['hall'] };
const NETWORK = {
  routes: [LOOP_ROUTE, WEEKEND_ROUTE],
  stops: ['hall', 'museum', 'library'].map((id) => ({ id, name: id })),
};

it('lists the stops that have service today by name', () => {
  expect(listShownStops(NETWORK)).toMatchObject([{ id: 'library' }, { id: 'museum' }]);
});

it('lists each stop of a selected route once, in order of travel', () => {
  expect(listShownStops(NETWORK, LOOP_ROUTE)).toMatchObject([{ id: 'museum' }, { id: 'library' }]);
});
