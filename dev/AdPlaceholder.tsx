import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../src/components/ui';
import { useLanguage } from '../src/i18n';
import { createStylesHook, radius } from '../src/theme';

const LABELS = { en: 'Ad space', zh: '广告位' };

export function AdPlaceholder(): ReactElement {
  const styles = useStyles();
  const language = useLanguage();

  return (
    <View style={styles.box}>
      <Text variant="caption" color="textSecondary">
        {LABELS[language]}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
}));
