import { routes } from '@social-plans/core/contract';
import { photoForm, plainPicture } from '../../testing/photos';
import { socketOf } from '../../testing/socket';
import { ACCESS_TABLE } from './accessTable';
import { providerCode, REDIRECT, VERIFIER } from './scene';

const shapeOf = (request) => request.split('?')[0].replace(/:\w+|\{\w+\}/g, '*');
const routeByShape = new Map(Object.keys(routes).map((route) => [shapeOf(route), route]));

/** The table, a request a row. Reads come first, since a rolled-back delete still removes a photo's files. */
export const ROWS = ACCESS_TABLE.flatMap(([rolesByStatus, requests]) =>
  Object.entries(requests).map(([request, body]) => ({
    request,
    body,
    title: `${request} ${body ? JSON.stringify(body) : ''}`,
    route: routeByShape.get(shapeOf(request)) ?? request,
    statusFor(role) {
      const listed = Object.entries(rolesByStatus).find(([, roles]) => roles.split(' ').includes(role));
      if (listed) return Number(listed[0]);
      return role === 'signedOut' || role === 'deleted' ? 401 : 404;
    },
  })),
).sort((a, b) => Number(b.request.startsWith('GET')) - Number(a.request.startsWith('GET')));

/** A row's request as one role sends it, with the scene's values in place of the `{names}`. */
export async function requestOf(world, scene, { request, body }, role) {
  const values = { ...scene.values, myUpload: scene.people[role].upload ?? scene.ids.photo };
  if (body?.code === '{providerCode}' || body?.idToken) values.providerCode = await providerCode(world);
  if (body?.idToken) {
    const trade = {
      provider: 'town',
      code: values.providerCode,
      codeVerifier: VERIFIER,
      redirectUri: REDIRECT,
    };
    Object.assign(values, await world.anonymous.post('/auth/social/token', trade));
  }
  const fill = (text) => text.replace(/\{(\w+)\}/g, (_, name) => values[name]);
  const [method, url] = fill(request).split(' ');
  if (body === '{form}') return { method, url, body: photoForm(await plainPicture().jpeg().toBuffer()) };
  return { method, url, body: body && JSON.parse(fill(JSON.stringify(body))) };
}

const STATUS_OF_FRAME = { joined: 200, message: 200, forbidden: 403, not_found: 404 };

/** Sends one frame on a new socket, and gives its answer the status that it would have over HTTP. */
export async function sendFrame(world, person, frame) {
  const chat = await socketOf(world.server.url, person).catch((error) => error);
  if (chat instanceof Error) return { status: Number(/\d{3}/.exec(chat.message)), body: {} };
  const body = await chat.ask(frame);
  chat.socket.close();
  return { status: STATUS_OF_FRAME[body.code ?? body.type] ?? body.code, body };
}
