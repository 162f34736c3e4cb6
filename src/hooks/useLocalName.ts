import { useLanguage } from '../i18n';
import { usePlaceName } from './usePlaceName';

/** Returns a function that gives a payload's name in the current language. */
export function useLocalName(): (named: { name: string; nameZh?: string | null }) => string {
  const language = useLanguage();
  const getPlaceName = usePlaceName();
  return ({ name, nameZh }) => getPlaceName(language === 'zh' ? (nameZh ?? name) : name);
}
