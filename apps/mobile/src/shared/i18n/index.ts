export { createTranslator, resolveLocale } from './createI18n';
export { createFormatters } from './formatters';
export { LocaleProvider, useFormatters, useLocale } from './LocaleProvider';
export { useErrorMessage } from './useErrorMessage';
export { useScoutName } from './useScoutName';
