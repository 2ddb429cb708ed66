import { useEffect, useEffectEvent, useState } from 'react';
import type { PdfViewProps } from '../../src/services/device/Adapters';

const RENDER_SCALE = 2;

/** Draws the pages with PDF.js, because headless Chromium shows no embedded PDF. */
async function renderPages(uri: string): Promise<string[]> {
  const { getDocumentProxy } = await import('unpdf');
  const pdf = await getDocumentProxy(new Uint8Array(await (await fetch(uri)).arrayBuffer()));
  const imageUrls: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const { width, height } = viewport;
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    await page.render({ canvas, viewport }).promise;
    imageUrls.push(canvas.toDataURL());
  }
  await pdf.loadingTask.destroy();
  return imageUrls;
}

export function BrowserPdfView({ uri, onLoad, onError }: PdfViewProps) {
  const [imageUrls, setImageUrls] = useState<string[]>([]);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCancelled = false;
    renderPages(uri).then(
      urls => isCancelled || setImageUrls(urls),
      () => isCancelled || reportError(),
    );
    return () => {
      isCancelled = true;
      setImageUrls([]);
    };
  }, [uri]);

  return (
    <div style={{ flex: '1 1 0', overflowY: 'auto', padding: '12px 12px 0' }}>
      {imageUrls.map((imageUrl, index) => (
        <img
          key={index}
          src={imageUrl}
          alt={`PDF page ${index + 1}`}
          onLoad={onLoad}
          style={{ display: 'block', width: '100%', marginBottom: 12 }}
        />
      ))}
    </div>
  );
}
