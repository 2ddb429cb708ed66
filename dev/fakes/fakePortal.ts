import { DEV_SERVER_URL } from '../config';

/** The development functions deliver uploads for this origin to the development server. */
export const FAKE_PORTAL_ORIGIN = 'https://portal.example';
export const FAKE_PORTAL_URL = `${DEV_SERVER_URL}/portal`;
export const FAKE_PORTAL_CREDENTIAL = 'portal-dev-secret';
export const SEED_PORTAL_ACCOUNT = 'tigullio';

export const PORTAL_MODES = ['accept', 'refuseCredential', 'refuseFeed', 'fail', 'hang'] as const;
export type PortalMode = (typeof PORTAL_MODES)[number];

export async function setPortalMode(accountName: string, mode: PortalMode): Promise<void> {
  await fetch(`${FAKE_PORTAL_URL}/${accountName}/mode`, {
    method: 'POST',
    body: new URLSearchParams({ mode }),
    redirect: 'manual',
  });
}

/** Returns the last feed that the account accepted, or an empty string. */
export async function fetchUploadedFeed(accountName: string): Promise<string> {
  return (await fetch(`${FAKE_PORTAL_URL}/${accountName}`)).text();
}
