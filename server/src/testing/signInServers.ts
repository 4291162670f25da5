// An OpenID provider and a mail server, both on loopback.
import { once } from 'node:events';
import { OAuth2Server } from 'oauth2-mock-server';
import { SMTPServer } from 'smtp-server';

export const CLIENT_ID = 'social-plans-test';

export async function startProvider() {
  const provider = new OAuth2Server();
  await provider.issuer.keys.generate('ES256', { kid: 'first' });
  await provider.start(0, '127.0.0.1');
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
  return provider;
}

export async function startMailServer() {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const quotedPrintable = Buffer.concat(await stream.toArray()).toString();
      const text = quotedPrintable.replaceAll('=\r\n', '').replaceAll('=3D', '=');
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), text, link: /http\S+/.exec(text)[0] });
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    mails,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
