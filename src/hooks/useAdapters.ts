import { useContext } from 'react';

import { AdaptersContext, type Adapters } from '../context/AdaptersContext';

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersContext provider');
  return adapters;
}
