import type { ServerSettings } from '../settings';

const ENGLISH = [
  'Your Vehicle Log code',
  'Enter this code in the app within an hour to choose a new password. If you did not ask for it, ignore this message.',
];

const WORDINGS = new Map(
  Object.entries({
    fr: [
      'Votre code Vehicle Log',
      'Saisissez ce code dans l’app d’ici une heure pour choisir un nouveau mot de passe. Si vous ne l’avez pas demandé, ignorez ce message.',
    ],
    it: [
      'Il tuo codice Vehicle Log',
      'Inserisci questo codice nell’app entro un’ora per scegliere una nuova password. Se non l’hai richiesto, ignora questo messaggio.',
    ],
    de: [
      'Dein Code für Vehicle Log',
      'Gib diesen Code innerhalb einer Stunde in der App ein, um ein neues Passwort zu wählen. Wenn du ihn nicht angefordert hast, ignoriere diese Nachricht.',
    ],
    es: [
      'Tu código de Vehicle Log',
      'Introduce este código en la app antes de una hora para elegir una contraseña nueva. Si no lo has pedido, ignora este mensaje.',
    ],
    pt: [
      'O seu código Vehicle Log',
      'Introduza este código na app no prazo de uma hora para escolher uma nova palavra-passe. Se não o pediu, ignore esta mensagem.',
    ],
    nl: [
      'Je code voor Vehicle Log',
      'Voer deze code binnen een uur in de app in om een nieuw wachtwoord te kiezen. Heb je er niet om gevraagd, negeer dit bericht dan.',
    ],
  }),
);

const SMTP_TIMEOUT_MS = 10_000;

export async function mailResetCode(
  { SMTP_URL, MAIL_FROM }: ServerSettings,
  { to, code, language }: { to: string; code: string; language: string },
) {
  const { createTransport } = await import('nodemailer');
  const [subject, advice] = WORDINGS.get(language.slice(0, 2)) ?? ENGLISH;
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({ from: MAIL_FROM, to: { name: '', address: to }, subject, text: `${code}\n\n${advice}\n` });
}
