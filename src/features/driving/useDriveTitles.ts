import { useTranslation } from 'react-i18next';

import { useLocalName } from '../../hooks/useLocalName';
import { findDrive, type DrivePayload } from './drivePayload';

export function useDriveTitles(payload: DrivePayload): { title: string; subtitle: string } {
  const { t } = useTranslation('driving');
  const getLocalName = useLocalName();
  const drive = findDrive(payload);
  const name = getLocalName(payload.to);

  if (!drive) return { title: t('carParks'), subtitle: name };
  return { title: t('driveTo', { name }), subtitle: t('from', { name: getLocalName(drive.from) }) };
}
