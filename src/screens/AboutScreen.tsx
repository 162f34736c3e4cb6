import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListGroup, ListItem, Screen, Section, Text } from '../components/ui';
import { MascotCard } from '../features/mascot/MascotCard';
import type { StackScreenProps } from '../lib/routes';

const PRIVACY_TOPICS = [
  { key: 'phone', icon: 'phone-portrait-outline' },
  { key: 'questions', icon: 'chatbubble-outline' },
  { key: 'places', icon: 'location-outline' },
  { key: 'tracking', icon: 'eye-off-outline' },
] as const;

const DATA_SOURCES = ['transport', 'environment', 'addresses', 'map', 'places'] as const;

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactElement {
  const { t } = useTranslation(['about', 'common']);

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <MascotCard
        mascotSize={88}
        title={t('common:appName')}
        message={t('version', { version: Constants.expoConfig?.version ?? '' })}
      />
      <Section title={t('independenceTitle')}>
        <Card>
          <Text>{t('independence')}</Text>
          <Text variant="label" color="textSecondary">
            {t('estimates')}
          </Text>
        </Card>
      </Section>
      <Section title={t('privacyTitle')}>
        <ListGroup>
          {PRIVACY_TOPICS.map(({ key, icon }) => (
            <ListItem
              key={key}
              icon={icon}
              title={t(`privacy.${key}.title`)}
              subtitle={t(`privacy.${key}.text`)}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('creditsTitle')}>
        <ListGroup>
          {DATA_SOURCES.map((key) => (
            <ListItem
              key={key}
              title={t(`credits.${key}.title`)}
              subtitle={t(`credits.${key}.text`)}
            />
          ))}
        </ListGroup>
        <Text variant="caption" color="textSecondary">
          {t('licence')}
        </Text>
      </Section>
    </Screen>
  );
}
