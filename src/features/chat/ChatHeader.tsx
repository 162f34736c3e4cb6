import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, MenuButton, Row, Text } from '../../components/ui';
import { useAdapters } from '../../hooks/useAdapters';
import { useNow } from '../../hooks/useNow';
import type { StackNavigation } from '../../lib/routes';
import { createStylesHook, FIXED_AREA_FONT_SCALE, radius, spacing } from '../../theme';
import { Ding } from '../mascot/Ding';
import { getDayPeriod } from './greeting';

/** `children` appear below the title row, on the dark block. */
export function ChatHeader({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('chat');
  const { DataNotice } = useAdapters();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation<StackNavigation>();
  const isFocused = useIsFocused();
  const dayPeriod = getDayPeriod(useNow());

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      {isFocused && <StatusBar style="light" />}
      <Row gap="md" style={styles.titleRow}>
        <View style={styles.avatar}>
          <Ding size={36} />
        </View>
        <Column fill>
          <Text
            role="heading"
            variant="title"
            color="onHeader"
            maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
          >
            {t(`greeting.${dayPeriod}`)}
          </Text>
          <Text
            variant="caption"
            color="onHeaderSecondary"
            maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
          >
            {DataNotice ? <DataNotice /> : t('tagline')}
          </Text>
        </Column>
        <MenuButton
          label={t('menu')}
          title={t('menu')}
          color="onHeader"
          items={[
            {
              icon: 'card-outline',
              title: t('readCard'),
              subtitle: t('readCardDetail'),
              onPress: () => navigation.navigate('CardReader'),
            },
            {
              icon: 'information-circle-outline',
              title: t('about'),
              onPress: () => navigation.navigate('About'),
            },
          ]}
        />
      </Row>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    gap: spacing.md,
    padding: spacing.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: colors.header,
  },
  titleRow: { marginRight: -spacing.sm },
  avatar: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.headerRaised,
  },
}));
