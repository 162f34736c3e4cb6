import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Carousel, Chip, Column, Row } from '../../components/ui';
import { spacing } from '../../theme';

interface SuggestionChipsProps {
  layout: 'wrap' | 'scroll';
  disabled: boolean;
  onSelect: (text: string) => void;
}

/** On a narrower window two chips fit in a row only without icons. */
const ICONS_MIN_WIDTH = 360;

const SUGGESTIONS = [
  { key: 'bus', icon: 'bus-outline' },
  { key: 'route', icon: 'navigate-outline' },
  { key: 'trainStatus', icon: 'subway-outline' },
  { key: 'food', icon: 'restaurant-outline' },
  { key: 'lastTrain', icon: 'moon-outline' },
  { key: 'weather', icon: 'rainy-outline' },
] as const;

export function SuggestionChips({
  layout,
  disabled,
  onSelect,
}: SuggestionChipsProps): ReactElement {
  const { t } = useTranslation('chat');
  const showsIcons = useWindowDimensions().width >= ICONS_MIN_WIDTH;
  const chips = SUGGESTIONS.map(({ key, icon }) => {
    const text = t(`suggestions.${key}`);
    return (
      <Chip
        key={key}
        icon={showsIcons ? icon : undefined}
        label={text}
        disabled={disabled}
        onPress={() => onSelect(text)}
      />
    );
  });

  if (layout === 'wrap') {
    return (
      <Row wrap columnGap="sm">
        {chips}
      </Row>
    );
  }
  return (
    <Column style={styles.gutter}>
      <Carousel>{chips}</Carousel>
    </Column>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.lg },
});
