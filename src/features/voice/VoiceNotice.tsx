import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { EmptyView, type IconName } from '../../components/ui';
import type { IdleStatus } from '../../hooks/useSpeechRecognition';
import type { Language } from '../../lib/language';
import type { Tone } from '../../theme';

type NoticeAction = 'retry' | 'download' | 'openSettings';

interface VoiceNoticeProps {
  status: IdleStatus;
  /** The spoken language, which can differ from the UI language. */
  language: Language;
  handlers: Record<NoticeAction, () => void>;
}

const NOTICES: Record<IdleStatus, { icon: IconName; tone: Tone; action?: NoticeAction }> = {
  unsupported: { icon: 'mic-off-outline', tone: 'neutral' },
  permissionDenied: { icon: 'mic-off-outline', tone: 'caution', action: 'openSettings' },
  modelMissing: { icon: 'cloud-download-outline', tone: 'accent', action: 'download' },
  dictationUnavailable: { icon: 'language-outline', tone: 'caution', action: 'retry' },
  noSpeech: { icon: 'ear-outline', tone: 'accent', action: 'retry' },
  interrupted: { icon: 'mic-off-outline', tone: 'caution', action: 'retry' },
  downloading: { icon: 'hourglass-outline', tone: 'accent', action: 'retry' },
  downloaded: { icon: 'checkmark', tone: 'good', action: 'retry' },
  downloadFailed: { icon: 'cloud-offline-outline', tone: 'critical', action: 'download' },
};

/** Says why the microphone is closed, and offers the next step. */
export function VoiceNotice({ status, language, handlers }: VoiceNoticeProps): ReactElement {
  const { t } = useTranslation('voice');
  const { icon, tone, action } = NOTICES[status];
  const title = t(`status.${status}.title`, { language: t(`languageNames.${language}`) });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <EmptyView
      icon={icon}
      tone={tone}
      title={title}
      message={t(`status.${status}.message`)}
      action={action && { label: t(`actions.${action}`), onPress: handlers[action] }}
    />
  );
}
