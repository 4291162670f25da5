import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP relay in front of a PostgreSQL, which can fail as a network does. */
export async function relayTo(databaseUrl) {
  const target = new URL(databaseUrl);
  const links = new Set();
  let state = 'open';
  let losesNextCommit = false;

  const server = createServer({ noDelay: true }, (near) => {
    if (state === 'cut') return near.destroy();
    const far = connect({ host: target.hostname, port: Number(target.port || 5432), noDelay: true });
    const link = { silent: state === 'silent', cut: () => [near, far].forEach((end) => end.destroy()) };
    let cutsAtAnswer = false;
    links.add(link);
    near.on('data', (bytes) => {
      if (losesNextCommit && bytes.includes('commit\0')) [losesNextCommit, cutsAtAnswer] = [false, true];
      if (!link.silent) far.write(bytes);
    });
    far.on('data', (bytes) => (cutsAtAnswer ? link.cut() : link.silent || near.write(bytes)));
    for (const end of [near, far])
      end.on('error', () => undefined).on('close', () => link.silent || link.cut());
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function cut() {
    state = 'cut';
    links.forEach((link) => link.cut());
  }

  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${server.address().port}` }).href,
    /** Both ends learn at once that their connections are gone. */
    cut,
    /** Nothing gets through on the present connections ever again, not even their closing. */
    silence() {
      state = 'silent';
      links.forEach((link) => (link.silent = true));
    },
    restore: () => void (state = 'open'),
    /** The next commit goes through, and its connection breaks before the answer. */
    loseNextCommitAnswer: () => void (losesNextCommit = true),
    close() {
      cut();
      server.close();
    },
  };
}
