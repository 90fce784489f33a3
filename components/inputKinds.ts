import type { TextInputProps } from 'react-native';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keypad and autofill hints for each kind of field. Spread one into a `TextField`. */
export const inputKinds = {
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  username: { ...verbatim, inputMode: 'email', autoComplete: 'username' },
  password: {
    ...verbatim,
    secureTextEntry: true,
    autoComplete: 'current-password',
  },
  newPassword: {
    ...verbatim,
    secureTextEntry: true,
    autoComplete: 'new-password',
  },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  name: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'name' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
} satisfies Record<string, TextInputProps>;
