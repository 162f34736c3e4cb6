import { getDevApiUrl } from '../getDevApiUrl';

it.each([
  ['192.168.1.20:8081', undefined, 'http://192.168.1.20:3000'],
  ['192.168.1.20:8081', '4000', 'http://192.168.1.20:4000'],
  [undefined, undefined, 'http://localhost:3000'],
])('maps hostUri=%s and apiPort=%s to %s', (hostUri, apiPort, expected) => {
  expect(getDevApiUrl(hostUri, apiPort)).toBe(expected);
});
