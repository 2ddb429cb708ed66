import type { ImportField } from '../../../../src/domain/importFields';
import { boats } from '../../../../src/i18n/catalogs/boats';
import { imports } from '../../../../src/i18n/catalogs/imports';
import { quotes } from '../../../../src/i18n/catalogs/quotes';
import { listPhrases } from '../values/choices';
import { createVocabulary } from '../values/vocabulary';
import { BROKER_HEADERS, CURRENCY_HEADERS } from './contactHeaders';

const MAKE_HEADERS = listPhrases(
  boats['field.make'],
  'manufacturer, builder, brand, shipyard, costruttore, chantier, constructeur, fabricant, Hersteller, Marke, astillero, fabricante, werf, fabrikant, марка, производитель, бренд',
);
const MODEL_HEADERS = listPhrases(
  boats['field.model'],
  'model name, make and model, make/model, marca e modello',
);
const PRICE_HEADERS = listPhrases(
  boats['field.priceEur'],
  'asking, asking price, listing price, list price, sale price, prezzo richiesto, prezzo di vendita, prix de vente, Verkaufspreis, Kaufpreis, precio de venta, PVP, vraagprijs, стоимость, price ex VAT, price excl. VAT, prezzo IVA esclusa, prix HT, Preis zzgl. MwSt., precio sin IVA, prijs excl. btw, цена без НДС',
);

export const findBoatField = createVocabulary<ImportField>({
  make: MAKE_HEADERS,
  model: MODEL_HEADERS,
  boatName: listPhrases(
    boats['field.name'],
    'name, nome, nome barca, nom, Schiffsname, nombre, naam, название',
  ),
  type: listPhrases(
    boats['field.type'],
    'category, tipologia, categoria, tipo di barca, type de bateau, catégorie, Bootstyp, Kategorie, tipo de barco, boottype, soort',
  ),
  condition: listPhrases(boats['field.condition'], 'new/used, condizioni, conditie'),
  year: listPhrases(
    boats['field.year'],
    'year built, built, build year, model year, year from, anno di costruzione, année de construction, Jahr, año de construcción, jaar, год постройки, год выпуска',
  ),
  lengthM: listPhrases(
    boats['field.lengthM'],
    'LOA, length overall, overall length, LFT, lunghezza fuori tutto, lunghezza f.t., longueur hors tout, longueur HT, LüA, Länge über alles, Länge ü. a., eslora total, lengte over alles',
  ),
  beamM: listPhrases(boats['field.beamM'], 'width, max beam, baglio, baglio massimo, maître-bau'),
  draftM: listPhrases(boats['field.draftM'], 'draft, max draft, immersione'),
  lengthUnit: 'length units, unit, units, unità, unité, Einheit, unidad, eenheid',
  displacementKg: listPhrases(
    boats['field.displacementKg'],
    'weight, dry weight, peso, poids, Gewicht, вес',
  ),
  engines: listPhrases(
    boats['field.engines'],
    'engine, engine make, engine model, motore, motorizzazione, moteur, motorisation, Motor, Motorisierung, двигатель',
  ),
  fuel: listPhrases(
    boats['field.fuel'],
    'fuel type, alimentazione, Treibstoff, Kraftstoffart, тип топлива',
  ),
  fuelL: listPhrases(boats['field.fuelL'], 'fuel capacity'),
  waterL: listPhrases(
    boats['field.waterL'],
    'water, fresh water, water capacity, acqua, eau, Wasser, agua, вода',
  ),
  berths: listPhrases(
    boats['field.berths'],
    'sleeps, beds, cuccette, couchettes, Schlafplätze, camas, kooien',
  ),
  price: `${PRICE_HEADERS}, price incl. VAT, prezzo IVA inclusa, prix TTC, Preis inkl. MwSt., precio con IVA, prijs incl. btw, цена с НДС`,
  currency: CURRENCY_HEADERS,
  isPriceOnRequest: listPhrases(boats.priceOnRequest, 'POA'),
  vatStatus: listPhrases(boats['field.vatStatus'], 'VAT paid, tax status'),
  status: listPhrases(boats['field.status'], 'availability, disponibilità'),
  town: listPhrases(
    boats['field.town'],
    listPhrases(boats['field.location'], 'city, lying, port, porto, Stadt, Liegeplatz, ciudad'),
  ),
  country: listPhrases(boats['field.country'], 'nazione'),
  description: listPhrases(boats['field.description'], 'omschrijving'),
  specList: listPhrases(boats['field.specs']),
  owner: BROKER_HEADERS,
  recordId: 'Keelson ID',
});

export const findPriceListField = createVocabulary<ImportField>({
  shipyard: MAKE_HEADERS,
  model: MODEL_HEADERS,
  basePrice: listPhrases(quotes.basePrice, 'Basispreis'),
  currency: CURRENCY_HEADERS,
  validFrom: listPhrases(quotes.validFrom, 'from, valido da'),
  validUntil: listPhrases(quotes.validUntil, 'valid to, until, expires, valido al, scadenza'),
  optionCode: listPhrases(
    imports['field.optionCode'],
    'optional code, code, SKU, codice, référence, Artikelnummer, código, код, артикул',
  ),
  optionLabel: listPhrases(
    imports['field.optionLabel'],
    listPhrases(
      boats['field.description'],
      'optional label, option name, label, extra, item, désignation, Bezeichnung, omschrijving',
    ),
  ),
  optionPrice: listPhrases(imports['field.optionPrice'], `optional price, ${PRICE_HEADERS}`),
});
