import { searchEncyclopaediaContract, type SpecProposal } from '../domain/encyclopaedia';
import { callFunction } from './callFunction';
import type { Session } from './session/Session';

/** Searches the encyclopaedia and other workgroups' marketplace boats. */
export async function fetchSpecProposals(session: Session, query: string): Promise<SpecProposal[]> {
  if (query.trim() === '') return [];
  return (await callFunction(session, searchEncyclopaediaContract, { query })).proposals;
}
