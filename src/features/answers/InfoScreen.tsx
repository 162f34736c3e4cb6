import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Screen, Text } from '../../components/ui';
import type { CardOf } from '../../lib/chatCard';
import { RefreshBanner } from './RefreshBanner';
import { SourceNote } from './SourceNote';

interface InfoScreenProps {
  title: string;
  subtitle?: string;
  /** The result of `useRefreshedCard`. */
  cardState: {
    card: CardOf<'weather' | 'air' | 'checkpoint' | 'taxi' | 'bike'>;
    isError: boolean;
    refresh: () => Promise<void>;
  };
  /** Names the publisher and says how to read the figures. */
  footnote: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The scaffold of an information card's detail screen: refresh, failure banner and source. */
export function InfoScreen({
  cardState,
  footnote,
  children,
  ...screenProps
}: InfoScreenProps): ReactElement {
  const navigation = useNavigation();
  const { card, isError, refresh } = cardState;

  return (
    <Screen {...screenProps} onBack={navigation.goBack} onRefresh={refresh}>
      <RefreshBanner
        isError={isError || card.payload.feedStatus !== 'live'}
        onRetry={() => void refresh()}
      />
      <SourceNote card={card} />
      {children}
      <Text variant="caption" color="textSecondary">
        {footnote}
      </Text>
    </Screen>
  );
}
