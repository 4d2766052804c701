import { useAccount } from '../context/AccountContext';
import { useStackNavigation } from './useStackNavigation';

/** Returns a wrapper for press handlers: a guest is asked to sign in instead. */
export function useAccountGuard(): (action: () => void) => () => void {
  const { userId } = useAccount();
  const navigation = useStackNavigation();
  return action => (userId ? action : () => navigation.navigate('SignInPrompt'));
}
