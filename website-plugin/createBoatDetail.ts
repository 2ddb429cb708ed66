import type { PublicBoat } from '../src/domain/publicBoat';
import { createPhotoFrame, createSummary } from './boatElements';
import { createEnquiryForm } from './createEnquiryForm';
import { createButton, createElement, createNotice, createSkeleton } from './elements';
import type { PluginContext } from './PluginContext';
import { readVisitorId } from './visitorId';

function createGallery({ t }: PluginContext, boat: PublicBoat): HTMLElement {
  const image = createElement('img', { src: boat.photoUrls[0], alt: boat.title });
  const thumbnails = boat.photoUrls.map((url, index) => {
    const thumbnail = createElement(
      'button',
      {
        type: 'button',
        className: 'photo',
        ariaLabel: `${t('photo')} ${index + 1}`,
        ariaPressed: String(index === 0),
      },
      createElement('img', { loading: 'lazy', src: url, alt: '' }),
    );
    thumbnail.onclick = () => {
      image.src = url;
      for (const other of thumbnails) other.ariaPressed = String(other === thumbnail);
    };
    return thumbnail;
  });
  const thumbnailStrip =
    thumbnails.length > 1 ? createElement('div', { className: 'thumbnails' }, ...thumbnails) : '';
  return createElement(
    'div',
    { className: 'gallery' },
    createPhotoFrame(boat, image),
    thumbnailStrip,
  );
}

function createSpecifications({ t }: PluginContext, boat: PublicBoat): HTMLElement {
  const rows = boat.specifications.map(({ label, value }) =>
    createElement(
      'div',
      {},
      createElement('dt', { className: 'secondary' }, label),
      createElement('dd', {}, value),
    ),
  );
  return createElement(
    'div',
    { className: 'specifications' },
    createElement('p', { className: 'description' }, boat.description),
    createElement('h3', {}, t('specifications')),
    createElement('dl', {}, ...rows),
  );
}

export function createBoatDetail(context: PluginContext, boatId: string): HTMLElement {
  const { api, t, isTrackingEnabled } = context;
  const content = createElement('div', {});

  async function loadBoat() {
    content.replaceChildren(createSkeleton(t('loading'), 3));
    const result = await api.fetchBoat(boatId);
    if (!result.isOk) {
      content.replaceChildren(
        result.status === 404
          ? createNotice(t('notAvailable'))
          : createNotice(t('loadFailed'), createButton(t('retry'), loadBoat)),
      );
      return;
    }
    const boat = result.data;
    content.replaceChildren(
      createElement(
        'article',
        {},
        createSummary(boat),
        createGallery(context, boat),
        createSpecifications(context, boat),
        createEnquiryForm(context, boatId),
      ),
    );
    await api.recordVisit(boatId, isTrackingEnabled ? readVisitorId() : null);
  }

  void loadBoat();
  return createElement(
    'div',
    { tabIndex: -1 },
    createElement('a', { className: 'back overline', href: '#boats' }, t('allBoats')),
    content,
  );
}
