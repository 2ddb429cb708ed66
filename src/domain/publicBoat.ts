import type { Boat } from './boat';

/** A boat as the website API returns it. Texts are in the requested language. */
export interface PublicBoat extends Pick<
  Boat,
  'make' | 'model' | 'type' | 'condition' | 'year' | 'lengthM' | 'berths' | 'status' | 'location'
> {
  /** The listing's `externalId`. */
  id: string;
  title: string;
  /** Null when the price is on request or unknown. */
  priceEur: number | null;
  photoUrls: string[];
  description: string;
  labels: {
    price: string;
    vat: string;
    status: string;
    type: string;
    length: string;
    location: string;
  };
  specifications: { label: string; value: string }[];
}

export interface PublicBoatPage {
  boats: PublicBoat[];
  nextCursor: string | null;
}
