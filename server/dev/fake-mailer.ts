import type { MailMessage } from '../src/mail/mailer.ts';

export type FakeMailer = ReturnType<typeof createFakeMailer>;

export function createFakeMailer(onMessage?: (message: MailMessage) => void) {
  const lastMessagesByRecipient = new Map<string, MailMessage>();
  return {
    async sendMail(message: MailMessage): Promise<void> {
      lastMessagesByRecipient.set(message.to, message);
      onMessage?.(message);
    },
    getLastMessage: (to: string) => lastMessagesByRecipient.get(to),
  };
}
