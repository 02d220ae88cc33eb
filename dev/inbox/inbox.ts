import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMessage extends Email {
  recipients: string[];
}

export interface Inbox {
  smtpUrl: string;
  /** Oldest first. */
  messages: ReceivedMessage[];
  /** Listens again on the same port after `stop`. */
  restart(): Promise<void>;
  stop(): Promise<void>;
}

async function startSmtpServer(port: number, messages: ReceivedMessage[]): Promise<SMTPServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then((content) => PostalMime.parse(content))
        .then((email) => messages.push({ ...email, recipients }))
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error: Error) => console.warn(`SMTP inbox connection failed: ${error.message}`));
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  return smtpServer;
}

/** Starts an SMTP server on loopback that keeps its messages in memory. */
export async function startInbox(): Promise<Inbox> {
  const messages: ReceivedMessage[] = [];
  let smtpServer = await startSmtpServer(0, messages);
  const { port } = smtpServer.server.address() as AddressInfo;
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    messages,
    async restart() {
      smtpServer = await startSmtpServer(port, messages);
    },
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
