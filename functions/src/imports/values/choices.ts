import { LOCALE_NAMES, LOCALES, type Locale } from '../../../../src/domain/locale';
import { boats } from '../../../../src/i18n/catalogs/boats';
import { createVocabulary } from './vocabulary';

/** Joins the app's own label, in every language, with the `synonyms` that other systems use. */
export function listPhrases(label: Record<Locale, string>, synonyms = ''): string {
  return [...Object.values(label), synonyms].join();
}

export const parseBoatType = createVocabulary({
  motor: listPhrases(
    boats['type.motor'],
    'power, powerboat, motorboat, motor yacht, M/Y, flybridge, trawler, a motore, barca a motore, motoscafo, bateau à moteur, à moteur, vedette, barco a motor, a motor, lancha, motorjacht, мотор, моторная яхта, моторная лодка, катер',
  ),
  sail: listPhrases(
    boats['type.sail'],
    'sailing, sailboat, sailing boat, sailing yacht, S/Y, sloop, ketch, a vela, barca a vela, voile, bateau à voile, Segel, Segelyacht, velero, barco de vela, zeil, zeiljacht, парус, парусник, парусная яхта',
  ),
  catamaran: listPhrases(
    boats['type.catamaran'],
    'cat, multihull, sailing catamaran, power catamaran, multiscafo, multicoque',
  ),
  rib: listPhrases(
    boats['type.rib'],
    'inflatable, rigid inflatable, pneumatique, Schlauchboot, neumática, rubberboot, надувная лодка',
  ),
  other: listPhrases(boats['type.other'], 'Andere, anders'),
});

export const parseFuel = createVocabulary({
  diesel: listPhrases(boats['fuel.diesel'], 'gasolio, gazole, gasoil, gasóleo, дизельное, ДТ'),
  petrol: listPhrases(boats['fuel.petrol'], 'gas, gasoline, unleaded'),
  electric: listPhrases(boats['fuel.electric'], 'elettrica, eléctrica, электрический'),
  hybrid: listPhrases(boats['fuel.hybrid'], 'ibrida, híbrida'),
  none: listPhrases(boats['fuel.none'], 'nessuno, aucun, kein, ninguno, geen, нет'),
});

export const parseCondition = createVocabulary({
  new: listPhrases(boats['condition.new'], 'new boat, nuovo, neuve, Neuboot, nueva, новый'),
  used: listPhrases(
    boats['condition.used'],
    "used boat, pre-owned, second hand, usato, d'occasion, Gebrauchtboot, usado, ocasión, segunda mano, tweedehands, с пробегом",
  ),
});

export const parseBoatStatus = createVocabulary({
  draft: listPhrases(boats['status.draft']),
  available: listPhrases(
    boats['status.available'],
    'active, for sale, in stock, in vendita, à vendre, en vente, zu verkaufen, en venta, te koop, в наличии',
  ),
  under_offer: listPhrases(
    boats['status.under_offer'],
    'reserved, sale pending, riservata, réservé, reservado, gereserveerd, резерв',
  ),
  sold: listPhrases(boats['status.sold'], 'venduto, vendue, vendida, продан, продано'),
});

const YES_PHRASES = 'yes, true, 1, x, sì, oui, ja, да';
const NO_PHRASES = 'no, false, 0, non, nein, nee, нет';

export const parseYesOrNo = createVocabulary({ yes: YES_PHRASES, no: NO_PHRASES });

export const parseVatStatus = createVocabulary({
  paid: listPhrases(
    boats['vatStatus.paid'],
    `${YES_PHRASES}, tax paid, included, incl, pagata, assolta, inclusa, payée, TTC, bezahlt, inkl, pagado, incluido, betaald, уплачен`,
  ),
  not_paid: listPhrases(
    boats['vatStatus.not_paid'],
    `${NO_PHRASES}, tax not paid, unpaid, excluded, excl, ex VAT, non pagata, esclusa, non payée, HT, nicht bezahlt, zzgl, no pagado, niet betaald, не уплачен`,
  ),
});

const parsePriceWord = createVocabulary({
  onRequest: listPhrases(
    boats.priceOnRequest,
    'POA, POR, upon request, price upon request, on application, price on application, call, call for price, request price, su richiesta, a richiesta, trattativa riservata, sur demande, nous consulter, auf Anfrage, a. A., consultar, a consultar, bajo petición, по запросу, договорная, op aanvraag',
  ),
  included:
    'standard, incl, free, di serie, incluso, de série, inclus, Serie, inklusive, incluido, standaard, inbegrepen, включено, стандарт',
});

export function isOnRequestPhrase(text: string): boolean {
  return parsePriceWord(text) === 'onRequest';
}

export function isIncludedPhrase(text: string): boolean {
  return parsePriceWord(text) === 'included';
}

function listLanguageNames(locale: Locale): string {
  const names = LOCALES.map(language =>
    new Intl.DisplayNames(language, { type: 'language' }).of(locale),
  );
  return [LOCALE_NAMES[locale], ...names].join();
}

const parseLanguageName = createVocabulary<Locale>(
  Object.fromEntries(LOCALES.map(locale => [locale, listLanguageNames(locale)])),
);

/** Reads a language's name, or a tag such as `de-CH`. */
export function parseLanguage(text: string): Locale | null {
  return parseLanguageName(text.replace(/[-_][a-z]{2}$/i, ''));
}
