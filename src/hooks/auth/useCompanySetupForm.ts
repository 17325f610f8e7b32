import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';

import { suggestDisplayName } from '../../../domain/displayName';
import { getErrorCode } from '../../../domain/errors';
import { createCompanySchema, joinCompanySchema } from '../../../domain/formSchemas';
import { formatInviteCode } from '../../../domain/inviteCode';
import { useDataClient } from '../../context/DataClientContext';
import { usePendingInvite } from '../../context/PendingInviteContext';
import { useFormRequest } from './useFormRequest';

export const SETUP_MODES = ['create', 'join'] as const;

type SetupMode = (typeof SETUP_MODES)[number];

const SCHEMAS: Record<SetupMode, v.GenericSchema<SetupValues>> = {
  create: v.object({ ...createCompanySchema.entries, code: v.string() }),
  join: v.object({ ...joinCompanySchema.entries, name: v.string() }),
};

interface SetupValues {
  name: string;
  code: string;
  displayName: string;
}

export function useCompanySetupForm(email: string) {
  const { callFunction } = useDataClient();
  const { invite, clearInvite } = usePendingInvite();
  const [mode, setMode] = useState<SetupMode>(invite ? 'join' : 'create');
  const [companyId] = useState(() => createUuid());
  const { control, handleSubmit, setFocus, reset, getValues } = useForm({
    resolver: valibotResolver(SCHEMAS[mode]),
    defaultValues: { name: '', code: '', displayName: suggestDisplayName(email) },
  });

  async function joinCompany(code: string, displayName: string) {
    try {
      await callFunction('acceptInvite', { code, displayName });
    } catch (error) {
      if (getErrorCode(error) === 'invite-invalid' && code === invite?.code) {
        clearInvite();
      }
      throw error;
    }
  }

  const request = useFormRequest(
    handleSubmit(async ({ name, code, displayName }) => {
      await (mode === 'create'
        ? callFunction('createCompany', { companyId, name, displayName })
        : joinCompany(code, displayName));
    }),
  );

  /** Keeps the typed values and clears the errors. */
  function changeMode(nextMode: SetupMode) {
    reset(getValues());
    request.clearRefusal();
    setMode(nextMode);
  }

  // An invite link can arrive while this form is open.
  const [previousInvite, setPreviousInvite] = useState(invite);
  if (invite !== previousInvite) {
    setPreviousInvite(invite);
    if (invite) {
      request.clearRefusal();
      setMode('join');
    }
  }
  useEffect(() => {
    if (invite) {
      reset({ ...getValues(), code: formatInviteCode(invite.code) });
    }
  }, [invite, reset, getValues]);

  return { mode, changeMode, control, setFocus, request };
}
