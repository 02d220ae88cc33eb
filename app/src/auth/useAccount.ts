import type { Account } from '@mesura/domain/accounts';
import type { Practice } from '@mesura/domain/practices';
import { createContext } from 'react';
import { useRequiredContext } from '../utils/useRequiredContext';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountProvider');
}

export function usePractice(): Practice {
  const { practice } = useAccount();
  if (!practice) {
    throw new Error('usePractice requires an account with the role "nutritionist"');
  }
  return practice;
}
