import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from './Adapters';

export function NativePdfView({ uri, onLoad, onError }: PdfViewProps) {
  // trustAllCerts defaults to true, which disables certificate validation.
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      onLoadComplete={onLoad}
      onError={onError}
      renderActivityIndicator={() => <></>}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'transparent' } });
