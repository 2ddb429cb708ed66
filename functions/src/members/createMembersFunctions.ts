import {
  changeMemberRoleContract,
  reassignMemberRecordsContract,
  reassignRecordContract,
  setMemberSuspensionContract,
} from '../../../src/domain/members';
import { updateWorkgroupContract } from '../../../src/domain/workgroup';
import type { MediaAdapters } from '../media/createMediaFunctions';
import { createCallable } from '../shared/createCallable';
import { reassignMemberRecords, reassignRecord } from './reassignRecords';
import { changeMemberRole, setMemberSuspension } from './updateMember';
import { updateWorkgroup } from './updateWorkgroup';

export function createMembersFunctions({ mediaBucket }: MediaAdapters) {
  return {
    updateWorkgroup: createCallable(updateWorkgroupContract, (caller, fields) =>
      updateWorkgroup(mediaBucket.getBaseUrl(), caller, fields),
    ),
    changeMemberRole: createCallable(changeMemberRoleContract, changeMemberRole),
    setMemberSuspension: createCallable(setMemberSuspensionContract, setMemberSuspension),
    reassignRecord: createCallable(reassignRecordContract, reassignRecord),
    reassignMemberRecords: createCallable(reassignMemberRecordsContract, reassignMemberRecords),
  };
}
