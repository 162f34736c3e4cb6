jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-gesture-handler', () => ({ GestureHandlerRootView: 'View' }));
jest.mock('react-native-svg', () =>
  Object.fromEntries(
    ['Circle', 'G', 'Line', 'Path', 'Rect', 'Svg', 'SvgXml'].map((name) => [name, name]),
  ),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('react-native-webview', () => jest.requireActual('./fakes/fakeWebView'));
jest.mock('expo-keep-awake', () => jest.requireActual('./fakes/fakeKeepAwake'));
