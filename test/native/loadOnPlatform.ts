import { Linking, NativeModules, Platform } from 'react-native';

export type PhonePlatform = 'ios' | 'android';

/**
 * Loads a fresh copy of a module of src/ and of the libraries that it imports, because they bind
 * to the platform and to their native module at import time.
 */
export function loadOnPlatform<Module extends object>(
  platform: PhonePlatform,
  sourcePath: string,
): Module {
  jest.replaceProperty(Platform, 'OS', platform);

  let loadedModule: Module | undefined;
  // The fresh copies must share these objects with the test.
  const sharedModules = { Linking, NativeModules, Platform };
  jest.doMock('react-native', () => sharedModules);
  jest.isolateModules(() => {
    loadedModule = jest.requireActual<Module>(`../../src/${sourcePath}`);
  });
  jest.dontMock('react-native');

  if (!loadedModule) throw new Error(`Failed to load sourcePath=${sourcePath}`);
  return loadedModule;
}
