import type { PublicBoat } from '../src/domain/publicBoat';
import { createPhotoFrame, createSummary } from './boatElements';
import { createButton, createElement, createNotice, createSkeleton } from './elements';
import type { PluginContext } from './PluginContext';

const TYPE_FILTERS = ['all', 'motor', 'sail', 'catamaran', 'rib'] as const;
const SEARCH_DEBOUNCE_MS = 350;

function createCard(boat: PublicBoat): HTMLElement {
  const image = createElement('img', { loading: 'lazy', src: boat.photoUrls[0], alt: '' });
  return createElement(
    'a',
    { className: 'card', href: `#boat=${boat.id}` },
    createPhotoFrame(boat, image),
    createSummary(boat),
  );
}

function createToolbar(
  { t }: PluginContext,
  onChange: (filter: { type?: string; q?: string }) => void,
): HTMLElement {
  const buttons = TYPE_FILTERS.map(type => {
    const button = createElement(
      'button',
      { type: 'button', ariaPressed: String(type === 'all') },
      t(type),
    );
    button.onclick = () => {
      for (const other of buttons) other.ariaPressed = String(other === button);
      onChange({ type: type === 'all' ? '' : type });
    };
    return button;
  });

  let searchTimer: number | undefined;
  const searchInput = createElement('input', {
    type: 'search',
    maxLength: 200,
    placeholder: t('search'),
    ariaLabel: t('search'),
  });
  searchInput.oninput = () => {
    window.clearTimeout(searchTimer);
    searchTimer = window.setTimeout(() => onChange({ q: searchInput.value }), SEARCH_DEBOUNCE_MS);
  };
  return createElement(
    'div',
    { className: 'toolbar' },
    createElement('div', { className: 'filters' }, ...buttons),
    searchInput,
  );
}

export function createBoatGrid(context: PluginContext): HTMLElement {
  const { api, t } = context;
  const grid = createElement('div', { className: 'grid' });
  const footer = createElement('div', {});
  let filter = { type: '', q: '' };

  async function loadPage(cursor = '') {
    const requestedFilter = filter;
    footer.replaceChildren(createSkeleton(t('loading'), 6));
    const result = await api.listBoats({ ...filter, cursor });
    if (requestedFilter !== filter) return;
    if (!result.isOk) {
      footer.replaceChildren(
        createNotice(
          t('loadFailed'),
          createButton(t('retry'), () => loadPage(cursor)),
        ),
      );
      return;
    }
    const { boats, nextCursor } = result.data;
    grid.append(...boats.map(createCard));
    footer.replaceChildren();
    if (nextCursor)
      footer.append(createNotice(createButton(t('showMore'), () => loadPage(nextCursor))));
    if (grid.childElementCount === 0) footer.append(createNotice(t('noBoats')));
  }

  const toolbar = createToolbar(context, change => {
    filter = { ...filter, ...change };
    grid.replaceChildren();
    void loadPage();
  });
  void loadPage();
  return createElement('div', {}, toolbar, grid, footer);
}
