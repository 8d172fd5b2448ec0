import { formatZonedTime, formatTypedDuration, MADRID_TIME_ZONE } from '@rafaga/domain';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';

const LOCALES = {
  en: { tag: 'en-GB', dateLocale: enGB, longDatePattern: 'EEEE d MMMM' },
  es: { tag: 'es-ES', dateLocale: es, longDatePattern: "EEEE d 'de' MMMM" },
};

const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Returns the formatting functions of `language`. `t` translates the common namespace. */
export function createFormatter(language, t) {
  const { tag, dateLocale, longDatePattern } = LOCALES[language];
  const numberFormat = new Intl.NumberFormat(tag);

  function formatPattern(time, pattern, timeZone = MADRID_TIME_ZONE) {
    return capitalize(formatZonedTime(time, timeZone, pattern, { locale: dateLocale }));
  }

  const formatNumber = (value) => numberFormat.format(value);

  /** `09:00`, or `09:00 (Canary time)` when the device's clock would show another time. */
  function formatTime(time, timeZone = MADRID_TIME_ZONE) {
    const localTime = formatPattern(time, 'HH:mm', timeZone);
    const isDeviceTime = localTime === format(time, 'HH:mm');
    return isDeviceTime ? localTime : `${localTime} (${t(`timeZones.${timeZone}`)})`;
  }

  /** `Sun 17 Jan` */
  const formatDate = (time, timeZone) => formatPattern(time, 'EEE d MMM', timeZone);

  /** `Sunday 17 January` */
  const formatLongDate = (time, timeZone) => formatPattern(time, longDatePattern, timeZone);

  return {
    formatPattern,
    formatNumber,
    formatTime,
    formatDate,
    formatLongDate,
    formatMinutes: formatTypedDuration,
    formatKm: (km) => `${formatNumber(Math.round(km))} km`,
    formatDateTime: (time, timeZone) =>
      `${formatDate(time, timeZone)} · ${formatTime(time, timeZone)}`,
    formatLongDateTime: (time, timeZone) =>
      `${formatLongDate(time, timeZone)} · ${formatTime(time, timeZone)}`,
  };
}
