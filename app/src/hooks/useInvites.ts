import { type InviteRedemption, inviteRoutes } from '@mesura/domain/invites';
import { useState } from 'react';
import { hasErrorCode } from '../api/errors';
import { useApiMutation } from '../api/useApiMutation';

/** The server asks for a birth date only for some invites. `handleChallenge` reveals the field the first time. */
export function useBirthDateChallenge() {
  const [isBirthDateRequired, setIsBirthDateRequired] = useState(false);

  function handleChallenge(error: unknown): void {
    if (isBirthDateRequired || !hasErrorCode(error, 'birth_date_required')) {
      throw error;
    }
    setIsBirthDateRequired(true);
  }

  return { isBirthDateRequired, handleChallenge };
}

export function usePreviewInvite() {
  return useApiMutation((api, code: string) => api.call(inviteRoutes.preview, { body: { code } }));
}

export function useRedeemInvite() {
  return useApiMutation((api, body: InviteRedemption) => api.call(inviteRoutes.redeem, { body }));
}
