import type { GeneratedPdf } from '../../../src/domain/pdfContracts';
import { getModelTitle } from '../../../src/domain/priceList';
import { getQuoteNumber } from '../../../src/domain/quote';
import type { User } from '../../../src/domain/user';
import { createDocument, createFileName } from '../pdf/createDocument';
import { loadLogo } from '../pdf/loadImages';
import { renderPdf } from '../pdf/renderPdf';
import { getLanguage } from '../shared/getLanguage';
import { findRecord, requireRecord } from '../shared/records';
import { createQuoteContent } from './createQuoteContent';

export async function generateQuotePdf(
  mediaBaseUrl: string,
  caller: User,
  quoteId: string,
): Promise<GeneratedPdf> {
  const { workgroupId } = caller;
  const [quote, workgroup] = await Promise.all([
    requireRecord('quotes', workgroupId, quoteId),
    requireRecord('workgroups', workgroupId, workgroupId),
  ]);
  const [contact, owner, logo] = await Promise.all([
    findRecord('contacts', workgroupId, quote.contactId),
    quote.ownerUserId === caller.id ? caller : findRecord('users', workgroupId, quote.ownerUserId),
    loadLogo(mediaBaseUrl, workgroup),
  ]);

  const language = getLanguage(quote.lang);
  const title = `${language.t('quotes.quote')} ${getQuoteNumber(quote)} ${getModelTitle(quote)}`;
  // A client must not be referred to a broker who has left.
  const letterhead = { workgroup, logo: logo.images[0], broker: owner?.active ? owner : caller };
  const client = contact ?? { name: quote.contactName, company: '' };
  const content = createQuoteContent(quote, client, letterhead, language);
  const { pdfBase64, hasTransliteratedText } = await renderPdf(
    createDocument(title, letterhead, language, content),
  );
  return {
    fileName: createFileName(title),
    pdfBase64,
    hasTransliteratedText,
    omittedImageCount: logo.omittedCount,
  };
}
