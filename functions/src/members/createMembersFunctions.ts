import {
  changeMemberRoleContract,
  reassignMemberRecordsContract,
  reassignRecordContract,
  setMemberSuspensionContract,
} from '../../../src/domain/members';
import { createCallable } from '../shared/createCallable';
import { reassignMemberRecords, reassignRecord } from './reassignRecords';
import { changeMemberRole, setMemberSuspension } from './updateMember';

export function createMembersFunctions() {
  return {
    changeMemberRole: createCallable(changeMemberRoleContract, changeMemberRole),
    setMemberSuspension: createCallable(setMemberSuspensionContract, setMemberSuspension),
    reassignRecord: createCallable(reassignRecordContract, reassignRecord),
    reassignMemberRecords: createCallable(reassignMemberRecordsContract, reassignMemberRecords),
  };
}
