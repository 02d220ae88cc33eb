import { getCsvSeparator, getPaperSize } from '@mesura/domain/reports';
import { useLanguage } from '../i18n/LanguageProvider';
import { getDeviceLocale } from '../utils/device';

/** Returns functions that build the query of a file route from the app's language and the device's region. */
export function useExportDefaults() {
  const language = useLanguage();
  return {
    getPdfOptions: () => ({ language, paper: getPaperSize(getDeviceLocale()) }),
    getCsvOptions: () => ({ language, separator: getCsvSeparator(getDeviceLocale()) }),
  };
}
