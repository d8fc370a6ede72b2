import type { AppPaymentMethod } from '@lunas/core';
import { useQuery } from '@tanstack/react-query';
import { useLender } from '../../../hooks';
import { queryKeys, useServices } from '../../../runtime';

/** The wallet is offered when both the lender and the phone support it. */
export function usePaymentMethods(): AppPaymentMethod[] {
  const { wallet } = useServices();
  const isAccepted =
    useLender().data?.paymentMethods.includes('wallet') ?? false;
  const isAvailable = useQuery({
    queryKey: queryKeys.walletAvailability,
    queryFn: () => wallet.isAvailable(),
    enabled: isAccepted,
    staleTime: Infinity,
  }).data;
  return isAccepted && isAvailable
    ? ['wallet', 'bank_transfer']
    : ['bank_transfer'];
}
