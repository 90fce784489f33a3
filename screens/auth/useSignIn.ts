import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { signInInputSchema, type SignInInput } from '@chulgo/domain';
import { useRequestCodeMutation, useSignInMutation } from '../../api/auth';
import { useSubmit } from '../../components/useSubmit';

export const signInMethods = ['password', 'code'] as const;
type Method = (typeof signInMethods)[number];

// Without the rule that asks for a password or a code, since an address alone asks for a code.
const stepSchema = z.object(signInInputSchema.shape);

/** A dealer gives a password or a mailed code. A reviewer gives one and then the other. */
export function useSignIn() {
  const { t } = useTranslation();
  const [signIn] = useSignInMutation();
  const [requestCode] = useRequestCodeMutation();
  const [method, setMethod] = useState<Method>('password');
  const [askedWith, setAskedWith] = useState<SignInInput>();
  const form = useForm({
    resolver: zodResolver(stepSchema),
    defaultValues: { email: '', password: '', code: '' },
    // Only the fields on show are checked and sent.
    shouldUnregister: true,
  });

  async function send(input: SignInInput) {
    if (!input.password && !input.code) {
      await requestCode({ email: input.email, purpose: 'signin' }).unwrap();
      setAskedWith(input);
    } else if ('codeRequired' in (await signIn(input).unwrap())) {
      setAskedWith(input);
    }
  }

  const forgetCode = () => setAskedWith(undefined);
  return {
    form,
    method,
    forgetCode,
    chooseMethod(next: Method) {
      setMethod(next);
      forgetCode();
      form.clearErrors();
    },
    /** Set once a code has been mailed. */
    resend: askedWith && (() => send(askedWith)),
    submit: useSubmit(
      form,
      send,
      askedWith && { invalid_credentials: t('errors.field.wrong_code') },
    ),
  };
}
