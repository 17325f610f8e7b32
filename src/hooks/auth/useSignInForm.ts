import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import {
  currentPasswordSchema,
  emailSchema,
  newPasswordSchema,
} from '../../../domain/fieldSchemas';
import { useServices } from '../../context/ServicesContext';
import { signIn } from '../../data/authRequests';
import { useAsyncAction } from '../useAsyncAction';

export type SignInMode = 'signIn' | 'register' | 'reset';

const SCHEMAS = {
  signIn: z.object({ email: emailSchema, password: currentPasswordSchema }),
  register: z.object({ email: emailSchema, password: newPasswordSchema }),
  reset: z.object({ email: emailSchema, password: z.string() }),
};

export function useSignInForm(initialEmail: string) {
  const { auth } = useServices().firebase;
  const [mode] = useState<SignInMode>('signIn');
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(SCHEMAS[mode]),
    defaultValues: { email: initialEmail, password: '' },
  });
  const submit = useAsyncAction(handleSubmit(credentials => signIn(auth, credentials)));
  return { control, setFocus, submit };
}
