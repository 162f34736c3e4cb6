import { useTranslation } from 'react-i18next';

import { useLanguage } from '../src/i18n';
import { joinDetails } from '../src/lib/format';
import { useServerStatus } from './serverStatus';

const NOTICE_LABELS = {
  en: { sampleData: 'sample data', simulatedFeeds: 'simulated times' },
  zh: { sampleData: '示例数据', simulatedFeeds: '实时信息为模拟' },
};

export function DataNotice(): string {
  const { t } = useTranslation('chat');
  const labels = NOTICE_LABELS[useLanguage()];
  const notices = useServerStatus((status) => status.notices);
  if (notices.length === 0) return t('tagline');

  const text = joinDetails(...notices.map((notice) => labels[notice]));
  return text.charAt(0).toUpperCase() + text.slice(1);
}
