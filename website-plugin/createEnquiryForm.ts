import { createElement, createNotice } from './elements';
import type { PluginContext } from './PluginContext';
import { generateId, readVisitorId, storeVisitorId } from './visitorId';

const FIELD_NAMES = ['name', 'email', 'phone', 'message'] as const;

export function createEnquiryForm(
  { api, t, isTrackingEnabled }: PluginContext,
  boatId: string,
): HTMLElement {
  const inputs = {
    name: createElement('input', { autocomplete: 'name', required: true, maxLength: 200 }),
    email: createElement('input', {
      inputMode: 'email',
      autocomplete: 'email',
      autocapitalize: 'none',
      required: true,
      maxLength: 200,
    }),
    phone: createElement('input', { type: 'tel', autocomplete: 'tel', maxLength: 200 }),
    message: createElement('textarea', { rows: 4, maxLength: 4_000 }),
  };
  const errorMessage = createElement('p', { className: 'error', role: 'alert' });
  const submitButton = createElement('button', { className: 'button' }, t('send'));
  const form = createElement(
    'form',
    {},
    createElement('h3', {}, t('enquire')),
    ...FIELD_NAMES.map(name => createElement('label', {}, t(name), inputs[name])),
    submitButton,
    createElement(
      'small',
      { className: 'secondary' },
      isTrackingEnabled ? `${t('privacy')} ${t('tracking')}` : t('privacy'),
    ),
  );

  const visitorId = isTrackingEnabled ? (readVisitorId() ?? generateId()) : null;
  // Resending an unchanged form reuses the id, so a lost response cannot create a second enquiry.
  let requestId = generateId();

  function showFailure({ status, field }: { status: number; field?: string }) {
    const invalidName = FIELD_NAMES.find(name => name === field);
    if (invalidName) {
      errorMessage.textContent = t('invalidField');
      inputs[invalidName].parentElement?.after(errorMessage);
      inputs[invalidName].focus();
    } else {
      errorMessage.textContent = t(status === 404 ? 'notAvailable' : 'sendFailed');
      submitButton.before(errorMessage);
    }
  }

  async function submitEnquiry() {
    errorMessage.remove();
    submitButton.disabled = true;
    const values = Object.fromEntries(FIELD_NAMES.map(name => [name, inputs[name].value]));
    const result = await api.sendEnquiry({ ...values, boatId, requestId, visitorId });
    submitButton.disabled = false;
    if (!result.isOk) return showFailure(result);
    if (visitorId) storeVisitorId(visitorId);
    form.replaceChildren(createNotice(createElement('h3', {}, t('sent'))));
  }

  form.oninput = () => (requestId = generateId());
  form.onsubmit = event => {
    event.preventDefault();
    void submitEnquiry();
  };
  return form;
}
