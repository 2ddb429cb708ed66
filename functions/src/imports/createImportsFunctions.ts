import type { CallableOptions } from 'firebase-functions/https';
import {
  exportRecordsContract,
  importRecordsContract,
  previewImportContract,
} from '../../../src/domain/importContracts';
import { createCallable } from '../shared/createCallable';
import { exportRecords } from './exportRecords';
import { importRecords } from './importRecords';
import { previewImport } from './previewImport';

/** A request holds a whole file and the workgroup's records in memory. */
const OPTIONS: CallableOptions = { memory: '2GiB', concurrency: 2 };

export function createImportsFunctions() {
  return {
    previewImport: createCallable(previewImportContract, previewImport, OPTIONS),
    importRecords: createCallable(importRecordsContract, importRecords, OPTIONS),
    exportRecords: createCallable(
      exportRecordsContract,
      async (caller, { recordType }) => ({
        csv: await exportRecords(caller, recordType),
      }),
      OPTIONS,
    ),
  };
}
