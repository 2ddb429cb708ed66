import type { PdfViewProps } from '../../src/services/device/Adapters';

export function BrowserPdfView({ uri, onError }: PdfViewProps) {
  return (
    <iframe
      title="PDF"
      src={`${uri}#toolbar=0&view=FitH`}
      onError={onError}
      style={{ flex: 1, border: 0 }}
    />
  );
}
