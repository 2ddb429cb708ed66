import type { PdfViewProps } from '../../src/services/device/Adapters';

export function BrowserPdfView({ uri, onLoad, onError }: PdfViewProps) {
  return (
    <iframe
      title="PDF"
      src={`${uri}#toolbar=0&view=FitH`}
      onLoad={onLoad}
      onError={onError}
      style={{ flex: 1, border: 0 }}
    />
  );
}
