import type { Language } from '@steady/domain/fields';
import { CODE_LIFETIME_MINUTES, issueEmailCode } from '../accounts/email-codes';
import type { Job } from '../jobs/define-job';
import { loadPreferences } from '../records/find-records';
import { findPendingHandover, HANDOVER_CODE_PURPOSE } from './handovers';

type WordMail = (guardianName: string, code: string) => [subject: string, ...paragraphs: string[]];

// A mistyped address must receive no data about the child, so the text names only the guardian.
const MAIL_TEXT: Record<Language, WordMail> = {
  en: (guardianName, code) => [
    'Your Steady profile is ready for you',
    `${guardianName} is handing your Steady profile over to you, with everything in it.`,
    'Open Steady. Choose "Sign in", then "Take over my profile". Type this code:',
    code,
    `It works once, for ${CODE_LIFETIME_MINUTES} minutes. You can ask for a new code on the same screen.`,
    'If you did not expect this email, you do not need to do anything.',
  ],
  es: (guardianName, code) => [
    'Tu perfil de Steady está listo para ti',
    `${guardianName} te entrega tu perfil de Steady, con todo lo que contiene.`,
    'Abre Steady. Elige «Iniciar sesión» y después «Recibir mi perfil». Escribe este código:',
    code,
    `Sirve una vez, durante ${CODE_LIFETIME_MINUTES} minutos. Puedes pedir otro código en la misma pantalla.`,
    'Si no esperabas este correo, no tienes que hacer nada.',
  ],
};

export const sendHandoverCode: Job<{ ownerId: string }> = {
  name: 'send_handover_code',
  async run({ ownerId }, context) {
    const { store, clock, mailer } = context;
    const handover = await findPendingHandover(store, { ownerId }, clock.now());
    if (!handover) return;
    const { language } = await loadPreferences(store, ownerId);
    const guardian = await loadPreferences(store, handover.guardianId);
    const code = await issueEmailCode(context, {
      personId: ownerId,
      purpose: HANDOVER_CODE_PURPOSE,
    });
    const [subject, ...paragraphs] = MAIL_TEXT[language](guardian.displayName, code);
    await mailer.send({ to: handover.email, subject, text: paragraphs.join('\n\n') });
  },
};
