import type { Locale } from '../schemas/enums.ts';

interface ResetEmailText {
  subject: string;
  instruction: string;
  /** `{minutes}` stands for the code's lifetime. */
  notice: string;
}

// The translations are model-written. Arabic's noun form fits a lifetime of 11 to 99 minutes.
const textsByLocale: Record<Locale, ResetEmailText> = {
  en: {
    subject: 'Your Heftwell password reset code',
    instruction: 'Enter this code in Heftwell to choose a new password:',
    notice:
      'The code expires in {minutes} minutes. If you didn’t ask for it, ignore this email and your password stays the same.',
  },
  es: {
    subject: 'Tu código para restablecer la contraseña de Heftwell',
    instruction: 'Introduce este código en Heftwell para elegir una contraseña nueva:',
    notice:
      'El código caduca en {minutes} minutos. Si no lo has pedido, ignora este correo y tu contraseña no cambiará.',
  },
  fr: {
    subject: 'Votre code de réinitialisation Heftwell',
    instruction: 'Saisissez ce code dans Heftwell pour choisir un nouveau mot de passe :',
    notice:
      'Le code expire dans {minutes} minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail : votre mot de passe reste le même.',
  },
  de: {
    subject: 'Dein Code zum Zurücksetzen des Heftwell-Passworts',
    instruction: 'Gib diesen Code in Heftwell ein, um ein neues Passwort zu wählen:',
    notice:
      'Der Code läuft in {minutes} Minuten ab. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail. Dein Passwort bleibt dann unverändert.',
  },
  'pt-BR': {
    subject: 'Seu código para redefinir a senha do Heftwell',
    instruction: 'Digite este código no Heftwell para escolher uma nova senha:',
    notice:
      'O código expira em {minutes} minutos. Se você não pediu o código, ignore este e-mail e sua senha continuará a mesma.',
  },
  ar: {
    subject: 'رمز إعادة تعيين كلمة المرور في Heftwell',
    instruction: 'أدخل هذا الرمز في Heftwell لاختيار كلمة مرور جديدة:',
    notice:
      'تنتهي صلاحية الرمز بعد {minutes} دقيقة. إذا لم تطلبه، فتجاهل هذه الرسالة وستبقى كلمة المرور كما هي.',
  },
};

export function createResetEmail(locale: Locale, code: string, lifetimeMinutes: number) {
  const { subject, instruction, notice } = textsByLocale[locale];
  const paragraphs = [instruction, code, notice.replace('{minutes}', String(lifetimeMinutes))];
  return { subject, text: paragraphs.join('\n\n') };
}
