import type { Member } from '../../domain/documents';
import { createRequiredContext } from './requiredContext';

/** The signed-in user's own member document. */
export const [MemberContext, useMember] = createRequiredContext<Member>('MemberContext');
