import { after, between, chance, oneOf, turn } from './clock';

const FAULTS = ['loseRequest', 'loseReply', 'loseReply', 'repeat', 'slowRequest', 'slowReply', 'hotelPage'];
const HOTEL_PAGE = { statusCode: 200, headers: {}, body: '{}' };
const hop = () => between(10, 150);
/** As often as not longer than the app waits. */
const longHop = () => between(1000, 30_000);

/** Stands in for `fetch` on one phone. */
export function carryRequest(story, phone, url, { method, headers, body, signal }) {
  const odds = story.odds.network * (method === 'GET' ? 0.15 : 1);
  const fault = chance(odds) ? oneOf(FAULTS) : undefined;
  if (fault) story.note(fault, `${phone.name} ${method} ${url}`);

  return new Promise((resolve, reject) => {
    const fail = () => reject(new Error('No connection'));
    signal.addEventListener('abort', fail);
    const lose = () => chance(0.6) && after(hop(), fail);
    const answer = (reply) =>
      resolve({
        status: reply.statusCode,
        headers: { has: (name) => name in reply.headers },
        json: async () => JSON.parse(reply.body),
      });
    const arrive = () => story.backend.app && story.ledger.serve(phone, { method, url, headers, body });

    if (!phone.hasSignal || fault === 'loseRequest') return void lose();
    if (fault === 'hotelPage') return void after(hop(), () => answer(HOTEL_PAGE));
    if (fault === 'repeat') after(oneOf([hop, longHop])(), arrive);
    after(fault === 'slowRequest' ? longHop() : hop(), async () => {
      const reply = await arrive();
      // A second copy matters most where the first was refused.
      if (reply?.statusCode > 401 && chance(odds)) after(longHop(), arrive);
      if (!reply || fault === 'loseReply') return void lose();
      after(fault === 'slowReply' ? longHop() : hop(), () => (phone.hasSignal ? answer(reply) : lose()));
    });
  });
}

/** A WebSocket to the server's real one. Frames keep their order, as TCP's do. */
export function carrySocket(story, phone, token) {
  let ends = [];
  let isCut = false;
  let lastAt = 0;
  function tell(handler, event?) {
    lastAt = Math.max(lastAt, Date.now() + hop());
    after(lastAt - Date.now(), () => socket[handler]?.(event));
  }
  const socket = {
    /** With `silently`, as when a router forgets the connection, the app is never told. */
    cut(silently) {
      if (isCut) return;
      isCut = true;
      if (!silently) tell('onclose');
      for (const end of ends) end.terminate();
    },
    close: () => socket.cut(true),
  };

  after(hop(), async () => {
    const { app } = story.backend;
    if (isCut || !app || !phone.hasSignal) return socket.cut(false);
    const request = {
      headers: { authorization: `Bearer ${token}` },
      socket: { remoteAddress: '127.0.0.1' },
    };
    const near = await app.injectWS('/chat', request).catch(() => undefined);
    if (!near) return socket.cut(false);
    await turn();
    const far = [...app.websocketServer.clients].at(-1);
    ends = [near, far];
    near.on('message', (data) => isCut || tell('onmessage', { data: String(data) }));
    near.on('ping', () => near.pong()).on('error', () => undefined);
    // The injected streams do not pass on their own end.
    far.close = () => socket.cut(false);
    far.on('close', () => socket.cut(false));
    story.note('socketOpened', phone.name);
    tell('onopen');
  });
  return socket;
}
