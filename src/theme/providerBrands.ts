/** The colors that Apple's and Google's sign-in button guidelines require. */
export const PROVIDER_BUTTON_COLORS = {
  apple: {
    dark: { background: '#FFFFFF', foreground: '#000000', border: '#FFFFFF' },
    light: { background: '#000000', foreground: '#FFFFFF', border: '#000000' },
  },
  google: {
    dark: { background: '#131314', foreground: '#E3E3E3', border: '#8E918F' },
    light: { background: '#FFFFFF', foreground: '#1F1F1F', border: '#747775' },
  },
};

export const GOOGLE_LOGO_COLORS = {
  red: '#EA4335',
  yellow: '#FBBC05',
  green: '#34A853',
  blue: '#4285F4',
};
