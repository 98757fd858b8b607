import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  platformSignInEndpoint,
  sendCodeEndpoint,
  verifyCodeEndpoint,
} from '@wardroom/contracts/auth';
import { emailSchema } from '@wardroom/contracts/common';
import { ApiError } from '../api/api-error';
import type { PlatformSignIn } from '../native/capabilities';
import { useServices } from '../services/context';

export function useSendCode(): UseMutationResult<void, Error, string> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (email: string) => api.request(sendCodeEndpoint, { body: { email } }),
  });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const { api, session, capabilities } = useServices();
  return useMutation({
    async mutationFn(code: string) {
      const body = { email, code, device: capabilities.device };
      await session.startSession(await api.request(verifyCodeEndpoint, { body }));
    },
    onError: () => capabilities.playHaptic('error'),
  });
}

function getUnverifiedEmail(error: unknown): string | undefined {
  if (!(error instanceof ApiError) || error.code !== 'email_code_required') return undefined;
  return emailSchema.safeParse(error.details.email).data;
}

/** Continues on the code screen when the platform has not verified the user's e-mail address. */
export function usePlatformSignIn(
  platformSignIn: PlatformSignIn,
): UseMutationResult<void, Error, void> {
  const { api, session, capabilities } = useServices();
  const navigation = useNavigation();
  return useMutation({
    async mutationFn() {
      const credential = await platformSignIn.requestCredential();
      if (!credential) return;
      const { identityToken, nonce, displayName } = credential;
      const body = {
        provider: platformSignIn.provider,
        identityToken,
        nonce,
        device: capabilities.device,
      };
      try {
        await session.startSession(
          await api.request(platformSignInEndpoint, { body }),
          displayName,
        );
      } catch (error) {
        const email = getUnverifiedEmail(error);
        if (!email) throw error;
        await api.request(sendCodeEndpoint, { body: { email } });
        navigation.navigate('SignInCode', { email });
      }
    },
  });
}
