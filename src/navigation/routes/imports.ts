import type { RecordType } from '../../domain/importFields';

export type ImportsRoutes = {
  Import: { recordType?: RecordType } | undefined;
  Export: undefined;
};
