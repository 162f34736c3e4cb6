import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AdaptersContext, type Adapters } from '../context/AdaptersContext';
import { usePersistence } from '../hooks/usePersistence';
import { useUiLanguage } from '../hooks/useUiLanguage';
import { LanguageProvider } from '../i18n';
import { createQueryClient, subscribeToAppState, subscribeToConnectivity } from './queryClient';

interface AppProvidersProps {
  adapters: Adapters;
  children: ReactNode;
}

export function AppProviders({ adapters, children }: AppProvidersProps): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const areStoresLoaded = usePersistence(adapters.storage);
  const language = useUiLanguage(adapters.deviceLanguage);

  useEffect(() => subscribeToAppState(), []);
  useEffect(() => subscribeToConnectivity(), []);

  if (!areStoresLoaded) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AdaptersContext value={adapters}>
          <QueryClientProvider client={queryClient}>
            <LanguageProvider language={language}>{children}</LanguageProvider>
          </QueryClientProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
