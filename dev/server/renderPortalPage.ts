import {
  FAKE_PORTAL_CREDENTIAL,
  FAKE_PORTAL_ORIGIN,
  PORTAL_MODES,
  type PortalMode,
} from '../fakes/fakePortal';

export interface PortalAccount {
  mode: PortalMode;
  /** The last accepted feed. */
  feed: string;
}

const MODE_LABELS: Record<PortalMode, string> = {
  accept: 'Accept',
  refuseCredential: 'Refuse the credential',
  refuseFeed: 'Refuse the feed',
  fail: 'Fail with 503',
  hang: 'Time out',
};

/** `name` holds only word characters and hyphens, so it needs no escaping. */
function renderAccount([name, account]: [string, PortalAccount]): string {
  const advertCount = account.feed.match(/<advert /g)?.length ?? 0;
  const buttons = PORTAL_MODES.map(
    mode =>
      `<button name="mode" value="${mode}" aria-pressed="${mode === account.mode}">${MODE_LABELS[mode]}</button>`,
  );
  return `<section>
    <h2>${FAKE_PORTAL_ORIGIN}/${name}</h2>
    <p>${account.feed ? `Adverts in the <a href="/portal/${name}">last accepted feed</a>: ${advertCount}` : 'No feed received yet.'}</p>
    <form method="post" action="/portal/${name}/mode">${buttons.join('')}</form>
  </section>`;
}

export function renderPortalPage(accountsByName: ReadonlyMap<string, PortalAccount>): string {
  return `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Fake portal</title>
  <style>
    body { max-width: 760px; margin: 40px auto; padding: 0 16px; font: 16px/1.5 system-ui, sans-serif; background: #f8fafc; color: #0f172a }
    section { margin: 16px 0; padding: 20px; border: 1px solid #e2e8f0; border-radius: 16px; background: white }
    h2 { margin: 0; font-size: 18px; overflow-wrap: anywhere }
    form { display: flex; flex-wrap: wrap; gap: 8px }
    button { min-height: 44px; padding: 0 16px; border: 0; border-radius: 12px; font: inherit; background: #f1f5f9; cursor: pointer }
    [aria-pressed=true] { background: #4f46e5; color: white }
  </style>
  <h1>Fake portal</h1>
  <p>Choose how the portal answers the next upload, then publish a boat or press Retry in the app.
    To add an account, connect a portal with the address <code>${FAKE_PORTAL_ORIGIN}/any-name</code>
    and the access key <code>${FAKE_PORTAL_CREDENTIAL}</code>.</p>
  ${[...accountsByName].map(renderAccount).join('')}
</html>`;
}
