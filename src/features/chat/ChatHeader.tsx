import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, IconButton, Row, Text } from '../../components/ui';
import { useAdapters } from '../../hooks/useAdapters';
import { useNow } from '../../hooks/useNow';
import { createStylesHook, radius, spacing } from '../../theme';
import { Ding } from '../mascot/Ding';
import { getDayPeriod } from './greeting';

interface ChatHeaderProps {
  onOpenMenu: () => void;
  /** Content below the title row, on the dark block. */
  children?: ReactNode;
}

// The header does not scroll, so its text scales less than the conversation's.
const MAX_FONT_SCALE = 1.3;

export function ChatHeader({ onOpenMenu, children }: ChatHeaderProps): ReactElement {
  const { t } = useTranslation('chat');
  const { DataNotice } = useAdapters();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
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
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t(`greeting.${dayPeriod}`)}
          </Text>
          <Text variant="caption" color="onHeaderSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {DataNotice ? <DataNotice /> : t('tagline')}
          </Text>
        </Column>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('menu')}
          color="onHeader"
          onPress={onOpenMenu}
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
