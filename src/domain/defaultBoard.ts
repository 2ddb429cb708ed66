import type { Column } from './board';
import type { Locale } from './locale';

const DEFAULT_COLUMN_IDS = ['enquiry', 'viewing', 'offer', 'contract', 'won', 'lost'] as const;

const DEFAULT_NAMES: Record<
  Locale,
  Record<'board' | (typeof DEFAULT_COLUMN_IDS)[number], string>
> = {
  en: {
    board: 'Sales',
    enquiry: 'Enquiry',
    viewing: 'Viewing',
    offer: 'Offer',
    contract: 'Contract',
    won: 'Won',
    lost: 'Lost',
  },
  it: {
    board: 'Vendite',
    enquiry: 'Richiesta',
    viewing: 'Visita',
    offer: 'Offerta',
    contract: 'Contratto',
    won: 'Vinta',
    lost: 'Persa',
  },
  fr: {
    board: 'Ventes',
    enquiry: 'Demande',
    viewing: 'Visite',
    offer: 'Offre',
    contract: 'Contrat',
    won: 'Gagnée',
    lost: 'Perdue',
  },
  de: {
    board: 'Verkauf',
    enquiry: 'Anfrage',
    viewing: 'Besichtigung',
    offer: 'Angebot',
    contract: 'Vertrag',
    won: 'Gewonnen',
    lost: 'Verloren',
  },
  es: {
    board: 'Ventas',
    enquiry: 'Consulta',
    viewing: 'Visita',
    offer: 'Oferta',
    contract: 'Contrato',
    won: 'Ganada',
    lost: 'Perdida',
  },
  ru: {
    board: 'Продажи',
    enquiry: 'Запрос',
    viewing: 'Осмотр',
    offer: 'Предложение',
    contract: 'Договор',
    won: 'Успех',
    lost: 'Отказ',
  },
  nl: {
    board: 'Verkoop',
    enquiry: 'Aanvraag',
    viewing: 'Bezichtiging',
    offer: 'Bod',
    contract: 'Contract',
    won: 'Gewonnen',
    lost: 'Verloren',
  },
};

export function createDefaultBoard(locale: Locale): { name: string; columns: Column[] } {
  const names = DEFAULT_NAMES[locale];
  return {
    name: names.board,
    columns: DEFAULT_COLUMN_IDS.map((id, order) => ({
      id,
      name: names[id],
      order,
      terminal: id === 'won' || id === 'lost' ? id : 'none',
    })),
  };
}
