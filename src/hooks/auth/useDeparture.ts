import { useState } from 'react';

import type { DepartureReason, RunDeparture } from '../../context/DepartureContext';

/** The end of a membership counts as a removal unless `runDeparture` gave another reason. */
export function useDeparture(companyId: string | undefined) {
  const [reason, setReason] = useState<DepartureReason | null>(companyId ? 'removal' : null);
  const [previousCompanyId, setPreviousCompanyId] = useState(companyId);
  if (companyId !== previousCompanyId) {
    setPreviousCompanyId(companyId);
    if (companyId) {
      setReason('removal');
    }
  }

  const runDeparture: RunDeparture = async (requestReason, request) => {
    setReason(requestReason);
    try {
      await request();
    } catch (error) {
      setReason(reason);
      throw error;
    }
  };

  return { reason, runDeparture };
}
