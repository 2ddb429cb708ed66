import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from './Adapters';

export function NativePdfView({ uri, onError }: PdfViewProps) {
  // trustAllCerts defaults to true, which disables certificate validation.
  return <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={styles.view} />;
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'transparent' } });
