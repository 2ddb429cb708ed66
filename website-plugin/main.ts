import { createBoatDetail } from './createBoatDetail';
import { createBoatGrid } from './createBoatGrid';
import { createElement } from './elements';
import { createPluginContext } from './PluginContext';
import styleText from './styles.css?raw';

/** Renders after `script`, in a shadow root that isolates the plugin's styles from the page's. */
function mountPlugin(script: HTMLOrSVGScriptElement): void {
  const context = createPluginContext(script.dataset);
  const host = createElement('div', { className: 'keelson', lang: context.locale });
  const root = host.attachShadow({ mode: 'open' });
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(styleText);
  root.adoptedStyleSheets = [styleSheet];
  script.after(host);

  // The grid is kept while a boat is open, so going back restores its filter, pages and position.
  let grid: HTMLElement | undefined;
  let gridScrollY = window.scrollY;

  function renderLocation(): HTMLElement {
    const boatId = /^#boat=(\w+)$/.exec(location.hash)?.[1];
    const view = boatId ? createBoatDetail(context, boatId) : (grid ??= createBoatGrid(context));
    if (!view.isConnected) root.replaceChildren(view);
    return view;
  }

  renderLocation();
  window.addEventListener('hashchange', () => {
    if (grid?.isConnected) gridScrollY = window.scrollY;
    const view = renderLocation();
    if (view === grid) {
      window.scrollTo({ top: gridScrollY });
    } else {
      view.focus({ preventScroll: true });
      host.scrollIntoView();
    }
  });
}

if (document.currentScript) mountPlugin(document.currentScript);
