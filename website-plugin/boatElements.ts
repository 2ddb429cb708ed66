import type { PublicBoat } from '../src/domain/publicBoat';
import { joinDetails } from '../src/i18n/joinDetails';
import { createElement } from './elements';

export function createPhotoFrame(boat: PublicBoat, image: HTMLImageElement): HTMLElement {
  const badge =
    boat.status === 'under_offer'
      ? createElement('span', { className: 'badge' }, boat.labels.status)
      : '';
  return createElement('div', { className: 'photo' }, image, badge);
}

export function createSummary({ title, year, labels }: PublicBoat): HTMLElement {
  return createElement(
    'div',
    { className: 'summary' },
    createElement('p', { className: 'overline' }, joinDetails(year, labels.type, labels.length)),
    createElement('h2', {}, title),
    createElement('p', { className: 'secondary' }, labels.location),
    createElement(
      'p',
      { className: 'price' },
      labels.price,
      ' ',
      createElement('span', { className: 'secondary' }, labels.vat),
    ),
  );
}
