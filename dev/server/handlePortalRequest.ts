import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { z } from 'zod';
import { FAKE_PORTAL_CREDENTIAL, PORTAL_MODES, SEED_PORTAL_ACCOUNT } from '../fakes/fakePortal';
import { renderPortalPage, type PortalAccount } from './renderPortalPage';
import type { RequestHandler } from './startDevServer';

const STATUS_CODES = { accept: 204, refuseCredential: 401, refuseFeed: 422, fail: 503 };
const NEW_ACCOUNT: PortalAccount = { mode: 'accept', feed: '' };

const accountsByName = new Map([[SEED_PORTAL_ACCOUNT, NEW_ACCOUNT]]);

function getAccount(name: string): PortalAccount {
  return accountsByName.get(name) ?? NEW_ACCOUNT;
}

async function receiveFeed(
  request: IncomingMessage,
  response: ServerResponse,
  accountName: string,
) {
  const feed = await text(request);
  const isAuthorized = request.headers.authorization === `Bearer ${FAKE_PORTAL_CREDENTIAL}`;
  const mode = isAuthorized ? getAccount(accountName).mode : 'refuseCredential';
  if (mode === 'accept') accountsByName.set(accountName, { mode, feed });
  if (mode !== 'hang') response.writeHead(STATUS_CODES[mode]).end();
}

/**
 * A push portal. `/portal` is its control page, `/portal/{account}` receives a feed (POST) and
 * returns the last accepted one (GET), and `POST /portal/{account}/mode` sets how it responds.
 */
export const handlePortalRequest: RequestHandler = async (request, response, { pathname }) => {
  const [, accountName, modeSuffix] = /^\/portal\/([\w-]+)(\/mode)?$/.exec(pathname) ?? [];
  if (request.method !== 'POST') {
    response.writeHead(200, {
      'Content-Type': `${accountName ? 'text/plain' : 'text/html'}; charset=utf-8`,
    });
    response.end(accountName ? getAccount(accountName).feed : renderPortalPage(accountsByName));
  } else if (!accountName) {
    response.writeHead(404).end();
  } else if (modeSuffix) {
    const mode = z.enum(PORTAL_MODES).parse(new URLSearchParams(await text(request)).get('mode'));
    accountsByName.set(accountName, { ...getAccount(accountName), mode });
    response.writeHead(303, { Location: '/portal' }).end();
  } else {
    await receiveFeed(request, response, accountName);
  }
};
