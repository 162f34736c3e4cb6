import type { ReactElement } from 'react';

import { ListGroup, ListItem, type IconName } from '../../components/ui';
import { useAskQuery } from '../../hooks/useAskQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlaceName } from '../../hooks/usePlaceName';
import type { PickerOption } from '../../lib/apiSchema.generated';

function getOptionIcon({ query }: PickerOption): IconName {
  if (query.stopCode) return 'bus-outline';
  return query.station ? 'subway-outline' : 'location-outline';
}

/** The interpretations of an ambiguous question. Selecting one asks it. */
export function OptionPicker({ options }: { options: PickerOption[] }): ReactElement {
  const askQuery = useAskQuery();
  const isOnline = useIsOnline();
  const getPlaceName = usePlaceName();

  return (
    <ListGroup>
      {options.map((option, index) => (
        <ListItem
          key={index}
          icon={getOptionIcon(option)}
          title={getPlaceName(option.label)}
          subtitle={getPlaceName(option.detail)}
          disabled={!isOnline}
          onPress={() => askQuery(getPlaceName(option.label), option.query)}
        />
      ))}
    </ListGroup>
  );
}
