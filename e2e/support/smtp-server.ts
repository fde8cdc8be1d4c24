import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

const CERTIFICATE_ARGUMENTS =
  'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1';
const TEXT_PART_PATTERN = /^Content-Type: text\/plain.*?\r\n\r\n(.*?)\r\n--/ms;

interface ReceivedMessage {
  recipients: string[];
  text: string;
}

export interface SmtpServer {
  port: number;
  /** The self-signed certificate, which a client trusts as its certificate authority. */
  certificatePath: string;
  messages: ReceivedMessage[];
  stop: () => Promise<void>;
}

/** Returns the message's text part, which the API encodes as quoted-printable UTF-8. */
function decodeTextPart(rawMessage: string): string {
  const encodedText = TEXT_PART_PATTERN.exec(rawMessage)?.[1];
  if (encodedText === undefined) {
    throw new Error('rawMessage has no text/plain part');
  }
  const unwrappedText = encodedText.replaceAll('=\r\n', '').replaceAll('\r\n', '\n');
  return decodeURIComponent(unwrappedText.replaceAll('%', '%25').replaceAll('=', '%'));
}

/** Starts an SMTP server with STARTTLS on a free loopback port. */
export async function startSmtpServer(): Promise<SmtpServer> {
  const directory = mkdtempSync(path.join(tmpdir(), 'ruckcall-smtp-'));
  const keyPath = path.join(directory, 'key.pem');
  const certificatePath = path.join(directory, 'certificate.pem');
  execFileSync(
    'openssl',
    [...CERTIFICATE_ARGUMENTS.split(' '), '-keyout', keyPath, '-out', certificatePath],
    { stdio: 'pipe' },
  );

  const messages: ReceivedMessage[] = [];
  const server = new SMTPServer({
    key: readFileSync(keyPath),
    cert: readFileSync(certificatePath),
    authOptional: true,
    disableReverseLookup: true,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map((recipient) => recipient.address);
      readText(stream)
        .then((rawMessage) => messages.push({ recipients, text: decodeTextPart(rawMessage) }))
        .then(() => callback(), callback);
    },
  });
  // Without a listener, a client's aborted TLS handshake would end this process.
  server.on('error', (error) => console.warn(`SMTP server error: ${error.message}`));
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    certificatePath,
    messages,
    async stop() {
      await new Promise<void>((resolve) => server.close(resolve));
      rmSync(directory, { recursive: true });
    },
  };
}
