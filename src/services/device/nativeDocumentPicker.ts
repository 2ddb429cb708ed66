import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPicker } from './Adapters';
import { readFileSize } from './nativeFileStore';

// Android providers report a CSV file under many MIME types, so the importer checks the content.
const PICKER_TYPES = { csv: types.allFiles, pdf: types.pdf };

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument(type) {
    try {
      const [document] = await pick({ type: PICKER_TYPES[type] });
      const name = document.name ?? `document.${type}`;
      const [copy] = await keepLocalCopy({
        files: [{ uri: document.uri, fileName: name }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
      return {
        uri: copy.localUri,
        name,
        contentType: document.type ?? 'application/octet-stream',
        // A cloud provider may report no size, which would pass every size limit.
        sizeBytes: document.size ?? (await readFileSize(copy.localUri)),
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
