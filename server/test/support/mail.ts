import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP server on loopback, for the running test. */
export async function startMailServer() {
  const inbox = { messages: [] as { to: string[]; headers: string; body: string }[], isRefusing: false };
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, done) => done(inbox.isRefusing ? new Error('Mailbox unavailable') : null),
    async onData(stream, { envelope }, done) {
      const [headers, ...rest] = (await text(stream)).split('\r\n\r\n');
      const body = Buffer.from(rest.join('\n'), headers.includes('Encoding: base64') ? 'base64' : 'utf8').toString();
      inbox.messages.push({ to: envelope.rcptTo.map(({ address }) => address), headers, body });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));

  return Object.assign(inbox, {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
      MAIL_FROM: 'scanner@example.com',
    },
    lastCode: () => / (\d{6})\./.exec(inbox.messages.at(-1)!.body)![1],
  });
}
