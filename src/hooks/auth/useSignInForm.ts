import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import {
  currentPasswordSchema,
  emailSchema,
  newPasswordSchema,
} from '../../../domain/fieldSchemas';
import { useFormatters } from '../../context/LanguageContext';
import { useServices } from '../../context/ServicesContext';
import { registerAccount, sendPasswordReset, signIn } from '../../data/authRequests';
import { useFormRequest } from './useFormRequest';

type SignInMode = 'signIn' | 'register' | 'reset';

const SCHEMAS = {
  signIn: v.object({ email: emailSchema, password: currentPasswordSchema }),
  register: v.object({ email: emailSchema, password: newPasswordSchema }),
  reset: v.object({ email: emailSchema, password: v.string() }),
};

export function useSignInForm(initialEmail: string) {
  const { auth } = useServices().firebase;
  const { language } = useFormatters();
  const [mode, setMode] = useState<SignInMode>('signIn');
  /** The address that a password reset was just requested for. */
  const [resetEmail, setResetEmail] = useState<string | null>(null);
  const { control, handleSubmit, setFocus, reset, getValues } = useForm({
    resolver: valibotResolver(SCHEMAS[mode]),
    defaultValues: { email: initialEmail, password: '' },
  });

  const request = useFormRequest(
    handleSubmit(async credentials => {
      if (mode === 'reset') {
        await sendPasswordReset(auth, credentials.email, language);
        reset({ email: credentials.email, password: '' });
        setMode('signIn');
        setResetEmail(credentials.email);
      } else {
        await (mode === 'register' ? registerAccount : signIn)(auth, credentials);
      }
    }),
  );

  /** Keeps the typed values and clears the errors. */
  function changeMode(nextMode: SignInMode) {
    reset(getValues());
    request.clearRefusal();
    setResetEmail(null);
    setMode(nextMode);
  }

  return { mode, changeMode, resetEmail, control, setFocus, request };
}
