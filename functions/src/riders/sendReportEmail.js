import { readRecord } from '../common/readRecords.js';
import { renderEmail } from '../mail/renderEmail.js';

const SUBJECT_LABELS = { rider: 'Motero denunciado', ride: 'Ruta denunciada' };
const REASON_LABELS = {
  harassment: 'Acoso o amenazas',
  dangerous: 'Conducción peligrosa o ilegal',
  offensive: 'Contenido ofensivo',
  fake: 'Perfil o ruta falsos',
  spam: 'Spam o publicidad',
  other: 'Otro motivo',
};

function renderReportEmail(report, { webBaseUrl }) {
  const heading = `${SUBJECT_LABELS[report.subjectType]}: ${report.subjectName}`;
  const paragraphs = [
    `Motivo: ${REASON_LABELS[report.reason]}`,
    report.details && `Detalles: ${report.details}`,
    report.subjectNotes && `Notas de la ruta: ${report.subjectNotes}`,
    report.reportedProfileId && `Perfil denunciado: profiles/${report.reportedProfileId}`,
    report.reporterId && `Denuncia de: profiles/${report.reporterId}`,
  ];
  const rideLink = { label: 'Ver la ruta', url: `${webBaseUrl}/ride/${report.subjectId}` };
  return renderEmail({
    language: 'es',
    subject: heading,
    heading,
    paragraphs: paragraphs.filter(Boolean),
    link: report.subjectType === 'ride' ? rideLink : null,
    footer: `reports/${report.id}`,
  });
}

/** E-mails a report to the operator once. It rejects when SMTP fails, so the trigger is retried. */
export async function sendReportEmail({ db, mailer, config, getNow }, reportId) {
  const reportRef = db.doc(`reports/${reportId}`);
  const report = await readRecord(reportRef);
  if (!report || report.emailedAt !== null) return;

  await mailer.sendMail({ to: config.operatorEmail, ...renderReportEmail(report, config) });
  await reportRef.update({ emailedAt: new Date(getNow()) });
}
