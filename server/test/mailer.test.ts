import { expect, test } from 'vitest';
import { createSmtpMailer } from '../src/mail/mailer';
import { setUpBackend } from './support/backend';

const backend = setUpBackend();

test('mail is not sent without TLS to a host that is not loopback', async () => {
  // 0.0.0.0 reaches the local inbox, which has no TLS, without being a loopback address.
  const url = new URL(
    `${backend.inbox.url.replace('127.0.0.1', '0.0.0.0')}?ignoreTLS=true`
  );
  const mailer = createSmtpMailer(url, 'from@example.com');
  const sending = mailer.sendMail({
    to: 'to@example.com',
    subject: 'Subject',
    text: 'Text',
  });
  await expect(sending).rejects.toMatchObject({ code: 'ETLS' });
});
