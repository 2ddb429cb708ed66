import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { z } from 'zod';

/** A glyph that the font lacks reads back as U+0000. */
export const MISSING_GLYPH = '\0';

const EXTRACTION_SCRIPT = `
  import { buffer } from 'node:stream/consumers';
  import { extractText } from 'unpdf';
  const { text } = await extractText(new Uint8Array(await buffer(process.stdin)));
  console.log(JSON.stringify(text));
`;

/**
 * Returns the text of each page, with every run of white space as one space. unpdf runs in a child
 * process, because it is an ES module that Jest cannot load.
 */
export async function readPdfPages(pdfBase64: string): Promise<string[]> {
  const extraction = promisify(execFile)(process.execPath, [
    '--input-type=module',
    '--eval',
    EXTRACTION_SCRIPT,
  ]);
  extraction.child.stdin?.end(Buffer.from(pdfBase64, 'base64'));
  const pages = z.array(z.string()).parse(JSON.parse((await extraction).stdout));
  return pages.map(text => text.replace(/\s+/g, ' '));
}
