export const accounts = {
  signIn: { apple: 'Continue with Apple', google: 'Continue with Google' },
} as const;
