import { formatStartTime } from '../common/formatStartTime.js';
import { renderEmail } from '../mail/renderEmail.js';

const TEXTS = {
  es: {
    startTime: 'Salida',
    startPoint: 'Punto de salida',
    link: 'Ver la ruta',
    footer: 'Recibes este correo porque te apuntaste a esta ruta en Ráfaga.',
    kinds: {
      'ride-cancelled': {
        subject: 'Ruta cancelada',
        message: 'Quien organiza esta ruta la ha cancelado. No vayas al punto de salida.',
      },
      'ride-time-changed': {
        subject: 'Cambio de hora',
        message: 'Esta ruta sale en otro momento. Tu plaza sigue reservada.',
      },
      'ride-start-point-changed': {
        subject: 'Nuevo punto de salida',
        message: 'Esta ruta sale desde otro sitio. Tu plaza sigue reservada.',
      },
      'participant-removed': {
        subject: 'Ya no estás en la ruta',
        message: 'Quien organiza esta ruta te ha quitado de la lista.',
      },
    },
  },
  en: {
    startTime: 'Start',
    startPoint: 'Start point',
    link: 'See the ride',
    footer: "You're receiving this email because you joined this ride on Ráfaga.",
    kinds: {
      'ride-cancelled': {
        subject: 'Ride cancelled',
        message: "The organiser has cancelled this ride. Don't go to the start point.",
      },
      'ride-time-changed': {
        subject: 'New start time',
        message: 'This ride now leaves at another time. You still have your place.',
      },
      'ride-start-point-changed': {
        subject: 'New start point',
        message: 'This ride now leaves from somewhere else. You still have your place.',
      },
      'participant-removed': {
        subject: "You're no longer on the ride",
        message: 'The organiser has removed you from this ride.',
      },
    },
  },
};

export const EMAILED_KINDS = Object.keys(TEXTS.es.kinds);

export function renderNotificationEmail({ kind, ride, language, webBaseUrl }) {
  const texts = TEXTS[language];
  const { subject, message } = texts.kinds[kind];
  const heading = `${subject}: ${ride.title}`;
  return renderEmail({
    language,
    subject: heading,
    heading,
    paragraphs: [
      message,
      `${texts.startTime}: ${formatStartTime(ride, language)}\n${texts.startPoint}: ${ride.startLabel}`,
    ],
    link: { label: texts.link, url: `${webBaseUrl}/ride/${ride.id}` },
    footer: texts.footer,
  });
}
