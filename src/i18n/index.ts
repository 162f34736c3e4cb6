export { instances } from './instances';
export { LanguageProvider, useLanguage } from './LanguageProvider';
