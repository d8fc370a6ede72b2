import type { Clock } from '@lunas/server';
import { simpleParser } from 'mailparser';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

const CODE_PATTERN = /sign-in code is (\d{6})/;
const CODE_TIMEOUT_MS = 30_000;

export interface InboxMessage {
  id: string;
  to: string;
  subject: string;
  text: string;
  /** Set on a sign-in mail. */
  code: string | undefined;
  receivedAt: string;
}

export interface Inbox {
  url: string;
  /** Newest first. */
  listMessages(): InboxMessage[];
  /** Resolves to the newest code for `email`, once it is one not yet returned. */
  waitForCode(email: string): Promise<string>;
  /** Makes `waitForCode` skip the codes that `email` has received so far. */
  discardCodes(email: string): void;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps its mail in memory. */
export async function startInbox(
  clock: Clock = () => new Date()
): Promise<Inbox> {
  const messages: InboxMessage[] = [];
  const returnedMessages = new Set<InboxMessage>();
  const events = new EventEmitter().setMaxListeners(0);

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        const receivedAt = clock().toISOString();
        const code = CODE_PATTERN.exec(text)?.[1];
        messages.unshift({
          id: randomUUID(),
          to,
          subject,
          text,
          code,
          receivedAt,
        });
        events.emit('message');
        callback();
      }, callback);
    },
  });
  // A sender that is killed mid-message resets its connection; it will resend.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  function takeCode(email: string): string | undefined {
    const address = email.trim().toLowerCase();
    const message = messages.find(
      ({ to, code }) => to === address && code !== undefined
    );
    if (!message || returnedMessages.has(message)) {
      return undefined;
    }
    returnedMessages.add(message);
    return message.code;
  }

  async function waitForCode(email: string): Promise<string> {
    const signal = AbortSignal.timeout(CODE_TIMEOUT_MS);
    let code = takeCode(email);
    while (!code) {
      await once(events, 'message', { signal }).catch(() => {
        throw new Error(
          `No sign-in code for ${email} within ${CODE_TIMEOUT_MS} ms`
        );
      });
      code = takeCode(email);
    }
    return code;
  }

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listMessages: () => [...messages],
    waitForCode,
    discardCodes: takeCode,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
