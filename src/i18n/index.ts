export { instances } from './instances';
export { jokes } from './jokes';
export { LanguageProvider, useLanguage } from './LanguageProvider';
