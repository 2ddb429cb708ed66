import pdfmake from 'pdfmake';
import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces';
import { TextConverter } from './TextConverter';

// pdfmake's own Roboto lacks U+202F, the group separator of French numbers.
const FONT_PATHS = {
  light: require.resolve('source-sans/TTF/SourceSans3-Light.ttf'),
  regular: require.resolve('source-sans/TTF/SourceSans3-Regular.ttf'),
  semibold: require.resolve('source-sans/TTF/SourceSans3-Semibold.ttf'),
};

pdfmake.setFonts({
  Text: { normal: FONT_PATHS.regular, bold: FONT_PATHS.semibold },
  Display: { normal: FONT_PATHS.light },
});
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path => Object.values(FONT_PATHS).includes(path));

export interface PdfDocument extends TDocumentDefinitions {
  header?: () => Content;
  footer: (page: number, pageCount: number) => Content;
}

export async function renderPdf(document: PdfDocument) {
  const converter = new TextConverter();
  let pageCount = 0;
  const pdfBase64 = await pdfmake
    .createPdf({
      ...document,
      content: converter.convertContent(document.content),
      header: () => converter.convertContent(document.header?.()),
      footer(page, totalPageCount) {
        // pdfmake reports the page count only to the header and footer callbacks.
        pageCount = totalPageCount;
        return converter.convertContent(document.footer(page, totalPageCount));
      },
    })
    .getBase64();
  return { pdfBase64, pageCount, hasTransliteratedText: converter.hasTransliteratedText };
}
