import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DestructiveSheet,
  ListGroup,
  ListItem,
  Screen,
  Section,
  SegmentedControl,
  SwitchItem,
  Text,
} from '../components/ui';
import { StorageBanner } from '../features/saved/StorageBanner';
import { useAdapters } from '../hooks/useAdapters';
import { useClearChat, useMessages } from '../hooks/useMessages';
import { useSettings } from '../hooks/useSettings';
import { useLocationPermission } from '../hooks/useUserPosition';
import type { TabScreenProps } from '../lib/routes';

const LANGUAGE_SETTINGS = ['auto', 'en', 'zh'] as const;

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const { locator } = useAdapters();
  const [settings, updateSettings] = useSettings();
  const permission = useLocationPermission();
  const messageCount = useMessages().length;
  const clearChat = useClearChat();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  return (
    <Screen title={t('title')}>
      <StorageBanner />
      <Section title={t('language')}>
        <SegmentedControl
          label={t('language')}
          options={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`languages.${value}`) }))}
          value={settings.lang}
          onChange={(lang) => updateSettings({ lang })}
        />
        <Text variant="caption" color="textSecondary">
          {t(settings.lang === 'auto' ? 'autoLanguageHint' : 'fixedLanguageHint')}
        </Text>
      </Section>
      <Section title={t('preferences')}>
        <ListGroup>
          <SwitchItem
            icon="navigate-outline"
            title={t('location')}
            subtitle={t('locationHint')}
            value={settings.locationOn}
            onValueChange={(locationOn) => updateSettings({ locationOn })}
          />
          {settings.locationOn && permission === 'denied' && (
            <ListItem
              icon="alert-circle-outline"
              iconTone="caution"
              title={t('locationDenied')}
              subtitle={t('locationDeniedHint')}
              onPress={() => void locator.openSettings()}
            />
          )}
          <SwitchItem
            icon="happy-outline"
            title={t('jokes')}
            subtitle={t('jokesHint')}
            value={settings.jokesOn}
            onValueChange={(jokesOn) => updateSettings({ jokesOn })}
          />
        </ListGroup>
      </Section>
      <Section title={t('general')}>
        <ListGroup>
          <ListItem
            icon="trash-outline"
            iconTone="critical"
            title={t('clearChat')}
            subtitle={t('messageCount', { count: messageCount })}
            showsChevron={false}
            onPress={() => setIsConfirmingClear(true)}
          />
          <ListItem
            icon="information-circle-outline"
            title={t('about')}
            subtitle={t('aboutHint')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </Section>
      <DestructiveSheet
        visible={isConfirmingClear}
        title={t('clearTitle')}
        message={t('clearMessage')}
        actionLabel={t('clear')}
        onConfirm={clearChat}
        onClose={() => setIsConfirmingClear(false)}
      />
    </Screen>
  );
}
