import { createTransport } from 'nodemailer';
import { isLoopbackUrl } from '../settings';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

/** Requires TLS unless the host is loopback. The query of `url` is ignored. */
export function createSmtpMailer(url: URL, from: string): Mailer {
  const isLoopback = isLoopbackUrl(url);
  const transport = createTransport({
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: url.port ? Number(url.port) : undefined,
    secure: url.protocol === 'smtps:',
    requireTLS: !isLoopback,
    // A local relay often offers STARTTLS with a self-signed certificate.
    ignoreTLS: isLoopback,
    auth: url.username
      ? {
          user: decodeURIComponent(url.username),
          pass: decodeURIComponent(url.password),
        }
      : undefined,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: 2 * SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
