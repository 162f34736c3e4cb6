import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../../components/ui';
import { useStopSearch, type StopResult } from '../../hooks/useSearch';
import { SearchField } from './SearchField';

interface StopPickerProps {
  error?: string;
  onSelect: (stop: StopResult) => void;
}

export function StopPicker({ error, onSelect }: StopPickerProps): ReactElement {
  const { t } = useTranslation('saved');
  const [searchText, setSearchText] = useState('');
  const search = useStopSearch(searchText);

  return (
    <SearchField
      label={t('stop')}
      placeholder={t('stopPlaceholder')}
      autoFocus
      error={error}
      search={search}
      emptyMessage={t('noStops')}
      onChangeText={setSearchText}
      renderResult={(stop) => (
        <ListItem
          key={stop.stopCode}
          icon="bus-outline"
          title={stop.stopName}
          subtitle={stop.detail}
          onPress={() => onSelect(stop)}
        />
      )}
    />
  );
}
