import type { ComponentType, ReactElement } from 'react';

import { createApp } from '../src/app/createApp';
import type { Adapters } from '../src/context/AdaptersContext';
import { AdPlaceholder } from './AdPlaceholder';
import { DataNotice } from './DataNotice';
import { pollServerStatus, serverClock, useServerStatus } from './serverStatus';

/** Adds the stand-ins that the phone and the browser preview share. */
export function createDevApp(adapters: Omit<Adapters, 'clock' | 'AdSlot'>): ComponentType {
  const App = createApp({ ...adapters, clock: serverClock, AdSlot: AdPlaceholder, DataNotice });
  void pollServerStatus(adapters.transport);

  return function DevApp(): ReactElement | null {
    const isSettled = useServerStatus((status) => status.isSettled);
    return isSettled ? <App /> : null;
  };
}
