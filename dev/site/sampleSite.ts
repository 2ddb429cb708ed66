import type { Locale } from '../../src/domain/locale';

export const SAMPLE_API_KEY = 'kls_sample_site_key';

export const SITE_TEXTS: Record<Locale, { tagline: string; headline: string }> = {
  en: { tagline: 'Brokerage on the Ligurian coast', headline: 'Yachts for sale' },
  it: { tagline: 'Broker nautici in Liguria', headline: 'Barche in vendita' },
  fr: { tagline: 'Courtier sur la côte ligure', headline: 'Bateaux à vendre' },
  de: { tagline: 'Yachtmakler an der ligurischen Küste', headline: 'Yachten zum Verkauf' },
  es: { tagline: 'Bróker náutico en Liguria', headline: 'Barcos en venta' },
  ru: { tagline: 'Яхтенный брокер в Лигурии', headline: 'Яхты на продажу' },
  nl: { tagline: 'Jachtmakelaar aan de Ligurische kust', headline: 'Jachten te koop' },
};
