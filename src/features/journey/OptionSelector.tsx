import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup, Touchable } from '../../components/ui';
import type { RouteOption } from '../../lib/apiSchema.generated';
import { createStylesHook, spacing } from '../../theme';
import { OptionOverview } from './OptionOverview';

interface OptionSelectorProps {
  options: RouteOption[];
  selectedOption: RouteOption;
  onSelect: (option: RouteOption) => void;
}

export function OptionSelector({
  options,
  selectedOption,
  onSelect,
}: OptionSelectorProps): ReactElement {
  const { t } = useTranslation('journey');
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={t('options')}>
      <ListGroup>
        {options.map((option, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-checked={option === selectedOption}
            onPress={() => onSelect(option)}
            style={[styles.option, option === selectedOption && styles.selected]}
          >
            <OptionOverview option={option} showsDetails />
          </Touchable>
        ))}
      </ListGroup>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderLeftWidth: spacing.xs,
    borderLeftColor: colors.card,
  },
  selected: { borderLeftColor: colors.accent, backgroundColor: colors.accentTint },
}));
