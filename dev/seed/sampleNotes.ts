import type { Locale } from '../../src/domain/locale';

interface SampleNote {
  contactId: string;
  /** The language that the note is seeded in. The fake translator serves the others. */
  lang: Locale;
  texts: Record<Locale, string>;
}

export const SAMPLE_NOTES: SampleNote[] = [
  {
    contactId: 'marco-rossi',
    lang: 'it',
    texts: {
      it: 'Vuole tre cabine e consegna entro maggio.',
      en: 'Wants three cabins and delivery by May.',
      fr: 'Veut trois cabines et une livraison d’ici mai.',
      de: 'Möchte drei Kabinen und Lieferung bis Mai.',
      es: 'Quiere tres camarotes y entrega para mayo.',
      ru: 'Хочет три каюты и поставку до мая.',
      nl: 'Wil drie hutten en levering uiterlijk in mei.',
    },
  },
  {
    contactId: 'lena-brandt',
    lang: 'de',
    texts: {
      de: 'Erstes Boot, zwei Kinder. Braucht auch einen Liegeplatz.',
      en: 'First boat, two children. Also needs a berth.',
      it: 'Prima barca, due figli. Le serve anche un posto barca.',
      fr: 'Premier bateau, deux enfants. Cherche aussi une place de port.',
      es: 'Primer barco, dos hijos. También necesita un amarre.',
      ru: 'Первая лодка, двое детей. Нужно и место в марине.',
      nl: 'Eerste boot, twee kinderen. Heeft ook een ligplaats nodig.',
    },
  },
  {
    contactId: 'julien-moreau',
    lang: 'fr',
    texts: {
      fr: 'Prêt à signer si l’annexe est incluse.',
      en: 'Ready to sign if the tender is included.',
      it: 'Pronto a firmare se il tender è incluso.',
      de: 'Unterschreibt, wenn das Beiboot inbegriffen ist.',
      es: 'Dispuesto a firmar si se incluye la auxiliar.',
      ru: 'Готов подписать, если тендер входит в цену.',
      nl: 'Wil tekenen als de bijboot is inbegrepen.',
    },
  },
  {
    contactId: 'silvia-fontana',
    lang: 'en',
    texts: {
      en: 'A dentist from Milan, free on Fridays only.',
      it: 'Dentista di Milano, libera solo il venerdì.',
      fr: 'Dentiste à Milan, libre le vendredi seulement.',
      de: 'Zahnärztin aus Mailand, hat nur freitags Zeit.',
      es: 'Dentista de Milán, libre solo los viernes.',
      ru: 'Стоматолог из Милана, свободна только по пятницам.',
      nl: 'Tandarts uit Milaan, alleen op vrijdag vrij.',
    },
  },
];
