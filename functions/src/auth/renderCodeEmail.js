import { MINUTE_MS, SIGN_IN_CODE } from '@rafaga/domain';
import { renderEmail } from '../mail/renderEmail.js';

const LIFETIME_MINUTES = SIGN_IN_CODE.lifetimeMs / MINUTE_MS;

const TEXTS = {
  es: {
    subject: 'es tu código de Ráfaga',
    heading: 'Tu código para entrar',
    instruction: `Escríbelo en la app. Caduca en ${LIFETIME_MINUTES} minutos y solo vale una vez.`,
    footer: 'Si no lo has pedido tú, ignora este correo: nadie puede entrar sin el código.',
  },
  en: {
    subject: 'is your Ráfaga code',
    heading: 'Your sign-in code',
    instruction: `Enter it in the app. It expires in ${LIFETIME_MINUTES} minutes and works once.`,
    footer: "If you didn't ask for it, ignore this email: nobody can sign in without the code.",
  },
};

export function renderCodeEmail(language, code) {
  const { subject, heading, instruction, footer } = TEXTS[language];
  return renderEmail({
    language,
    subject: `${code} ${subject}`,
    heading,
    paragraphs: [instruction],
    code,
    footer,
  });
}
