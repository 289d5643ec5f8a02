import { createTransport } from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string) {
  const transport = createTransport(smtpUrl);
  const pendingDeliveries = new Set<Promise<unknown>>();

  return {
    async sendMail(message: MailMessage): Promise<void> {
      const delivery = transport.sendMail({ ...message, from });
      pendingDeliveries.add(delivery);
      await delivery.finally(() => pendingDeliveries.delete(delivery));
    },
    /** Waits for the messages that are being sent. */
    async close(): Promise<void> {
      await Promise.allSettled(pendingDeliveries);
      transport.close();
    },
  };
}
