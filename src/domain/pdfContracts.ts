import { z } from 'zod';
import type { CallableContract } from './callable';
import { documentIdInput } from './fields';
import { localeSchema } from './locale';

export const boatDocumentTypeSchema = z.enum(['brochure', 'specSheet']);
export type BoatDocumentType = z.infer<typeof boatDocumentTypeSchema>;

const generatedPdfSchema = z.object({
  fileName: z.string(),
  pdfBase64: z.string(),
  /** Photos, and the logo, that could not be loaded and were left out. */
  omittedImageCount: z.number(),
  /** The boat has a description, but not in the requested language. */
  isDescriptionOmitted: z.boolean().optional(),
  /** Text that the font lacks was printed in Latin letters. */
  hasTransliteratedText: z.boolean(),
});
export type GeneratedPdf = z.infer<typeof generatedPdfSchema>;

export const generateQuotePdfContract = {
  name: 'generateQuotePdf',
  requiredRole: 'member',
  request: z.object({ quoteId: documentIdInput }),
  response: generatedPdfSchema,
} satisfies CallableContract;

export const generateBoatPdfContract = {
  name: 'generateBoatPdf',
  requiredRole: 'member',
  request: z.object({
    boatId: documentIdInput,
    documentType: boatDocumentTypeSchema,
    lang: localeSchema,
  }),
  response: generatedPdfSchema,
  timeoutSeconds: 120,
} satisfies CallableContract;
export type BoatPdfRequest = z.infer<typeof generateBoatPdfContract.request>;
