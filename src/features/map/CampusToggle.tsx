import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, SegmentedControl } from '../../components/ui';
import type { CampusId } from '../../lib/apiSchema.generated';
import { radius } from '../../theme';

interface CampusToggleProps {
  /** Absent while the map shows nearby bus stops. */
  campus?: CampusId;
  onChange: (campus: CampusId | undefined) => void;
}

export function CampusToggle({ campus, onChange }: CampusToggleProps): ReactElement {
  const { t } = useTranslation(['map', 'campus']);

  return (
    <Card padded={false} style={styles.frame}>
      <SegmentedControl<CampusId | 'nearby'>
        label={t('mode')}
        options={[
          { value: 'nearby', label: t('nearby') },
          { value: 'nus', label: t('campus:name.nus') },
          { value: 'ntu', label: t('campus:name.ntu') },
        ]}
        value={campus ?? 'nearby'}
        onChange={(value) => onChange(value === 'nearby' ? undefined : value)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 3, borderRadius: radius.sheet },
});
