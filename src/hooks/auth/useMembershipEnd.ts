import { useState } from 'react';

import type { MembershipEndReason, EndMembership } from '../../context/MembershipEndContext';

/** The end of a membership counts as a removal unless `endMembership` gave another reason. */
export function useMembershipEnd(companyId: string | undefined) {
  const [reason, setReason] = useState<MembershipEndReason | null>(companyId ? 'removal' : null);
  const [previousCompanyId, setPreviousCompanyId] = useState(companyId);
  if (companyId !== previousCompanyId) {
    setPreviousCompanyId(companyId);
    if (companyId) {
      setReason('removal');
    }
  }

  const endMembership: EndMembership = async (requestReason, request) => {
    setReason(requestReason);
    try {
      await request();
    } catch (error) {
      setReason(reason);
      throw error;
    }
  };

  return { reason, endMembership };
}
