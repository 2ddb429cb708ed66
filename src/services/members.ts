import {
  changeMemberRoleContract,
  reassignMemberRecordsContract,
  reassignRecordContract,
  setMemberSuspensionContract,
  type RecordLocator,
} from '../domain/members';
import type { Role } from '../domain/user';
import { callFunction } from './callFunction';
import type { Session } from './session/Session';

export async function changeMemberRole(
  session: Session,
  userId: string,
  role: Role,
): Promise<void> {
  await callFunction(session, changeMemberRoleContract, { userId, role });
}

export async function setMemberSuspension(
  session: Session,
  userId: string,
  isSuspended: boolean,
): Promise<void> {
  await callFunction(session, setMemberSuspensionContract, { userId, isSuspended });
}

export async function reassignRecord(
  session: Session,
  record: RecordLocator,
  toUserId: string,
): Promise<void> {
  await callFunction(session, reassignRecordContract, { record, toUserId });
}

/** Returns the number of reassigned records. */
export async function reassignMemberRecords(
  session: Session,
  fromUserId: string,
  toUserId: string,
): Promise<number> {
  const response = await callFunction(session, reassignMemberRecordsContract, {
    fromUserId,
    toUserId,
  });
  return response.reassignedCount;
}
