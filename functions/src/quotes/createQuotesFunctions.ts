import {
  generateBoatPdfContract,
  generateQuotePdfContract,
} from '../../../src/domain/pdfContracts';
import { createDeletionTrigger } from '../deletion/createDeletionTrigger';
import type { MediaAdapters } from '../media/createMediaFunctions';
import { createCallable } from '../shared/createCallable';

/** The generators are imported on first use, so no other function loads pdfmake or sharp. */
export function createQuotesFunctions({ mediaBucket }: MediaAdapters) {
  return {
    generateQuotePdf: createCallable(
      generateQuotePdfContract,
      async (caller, { quoteId }) => {
        const { generateQuotePdf } = await import('./generateQuotePdf');
        return generateQuotePdf(mediaBucket.getBaseUrl(), caller, quoteId);
      },
      { memory: '1GiB', concurrency: 8 },
    ),
    generateBoatPdf: createCallable(
      generateBoatPdfContract,
      async (caller, request) => {
        const { generateBoatPdf } = await import('../pdf/generateBoatPdf');
        return generateBoatPdf(mediaBucket.getBaseUrl(), caller, request);
      },
      { memory: '2GiB', cpu: 2, concurrency: 4 },
    ),
    onQuoteDeleted: createDeletionTrigger('quotes/{quoteId}'),
    onPriceListDeleted: createDeletionTrigger('priceLists/{priceListId}'),
  };
}
