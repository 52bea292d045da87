import type { ServerSettings } from '../settings';

const ENGLISH = {
  subject: 'Your Vehicle Log code',
  reset:
    'Enter this code in the app within an hour to choose a new password. If you did not ask for it, ignore this message.',
  confirm:
    'Enter this code in the app within an hour to confirm your address. If you did not ask for it, ignore this message.',
};

const WORDINGS = new Map(
  Object.entries({
    fr: {
      subject: 'Votre code Vehicle Log',
      reset:
        'Saisissez ce code dans l’app d’ici une heure pour choisir un nouveau mot de passe. Si vous ne l’avez pas demandé, ignorez ce message.',
      confirm:
        'Saisissez ce code dans l’app d’ici une heure pour confirmer votre adresse. Si vous ne l’avez pas demandé, ignorez ce message.',
    },
    it: {
      subject: 'Il tuo codice Vehicle Log',
      reset:
        'Inserisci questo codice nell’app entro un’ora per scegliere una nuova password. Se non l’hai richiesto, ignora questo messaggio.',
      confirm:
        'Inserisci questo codice nell’app entro un’ora per confermare il tuo indirizzo. Se non l’hai richiesto, ignora questo messaggio.',
    },
    de: {
      subject: 'Dein Code für Vehicle Log',
      reset:
        'Gib diesen Code innerhalb einer Stunde in der App ein, um ein neues Passwort zu wählen. Wenn du ihn nicht angefordert hast, ignoriere diese Nachricht.',
      confirm:
        'Gib diesen Code innerhalb einer Stunde in der App ein, um deine Adresse zu bestätigen. Wenn du ihn nicht angefordert hast, ignoriere diese Nachricht.',
    },
    es: {
      subject: 'Tu código de Vehicle Log',
      reset:
        'Introduce este código en la app antes de una hora para elegir una contraseña nueva. Si no lo has pedido, ignora este mensaje.',
      confirm:
        'Introduce este código en la app antes de una hora para confirmar tu dirección. Si no lo has pedido, ignora este mensaje.',
    },
    pt: {
      subject: 'O seu código Vehicle Log',
      reset:
        'Introduza este código na app no prazo de uma hora para escolher uma nova palavra-passe. Se não o pediu, ignore esta mensagem.',
      confirm:
        'Introduza este código na app no prazo de uma hora para confirmar o seu endereço. Se não o pediu, ignore esta mensagem.',
    },
    nl: {
      subject: 'Je code voor Vehicle Log',
      reset:
        'Voer deze code binnen een uur in de app in om een nieuw wachtwoord te kiezen. Heb je er niet om gevraagd, negeer dit bericht dan.',
      confirm:
        'Voer deze code binnen een uur in de app in om je adres te bevestigen. Heb je er niet om gevraagd, negeer dit bericht dan.',
    },
  }),
);

const SMTP_TIMEOUT_MS = 10_000;

export async function mailCode(
  { SMTP_URL, MAIL_FROM }: ServerSettings,
  { purpose, to, code, language }: { purpose: 'reset' | 'confirm'; to: string; code: string; language: string },
) {
  const { createTransport } = await import('nodemailer');
  const { subject, [purpose]: advice } = WORDINGS.get(language.slice(0, 2)) ?? ENGLISH;
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({ from: MAIL_FROM, to: { name: '', address: to }, subject, text: `${code}\n\n${advice}\n` });
}
