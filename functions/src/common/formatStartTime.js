import { MADRID_TIME_ZONE } from '@rafaga/domain';

const LOCALES = {
  es: { tag: 'es-ES', canaryLabel: 'hora canaria' },
  en: { tag: 'en-GB', canaryLabel: 'Canary time' },
};

/** Formats a ride's start in its own time zone, as `Sunday 17 January · 09:00`. */
export function formatStartTime({ startsAt, timeZone }, language) {
  const { tag, canaryLabel } = LOCALES[language];
  const date = new Date(startsAt);
  const day = date.toLocaleDateString(tag, {
    timeZone,
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });
  const time = date.toLocaleTimeString(tag, { timeZone, hour: '2-digit', minute: '2-digit' });
  return timeZone === MADRID_TIME_ZONE ? `${day} · ${time}` : `${day} · ${time} (${canaryLabel})`;
}
