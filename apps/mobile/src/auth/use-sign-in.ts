import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  platformSignInEndpoint,
  sendCodeEndpoint,
  verifyCodeEndpoint,
} from '@wardroom/contracts/auth';
import { emailSchema } from '@wardroom/contracts/common';
import { v4 as generateUuid } from 'uuid';
import { ApiError } from '../api/api-error';
import type { PlatformSignIn } from '../native/capabilities';
import { useServices } from '../services/context';
import type { CodeRequest } from '../services/device-storage';
import type { Services } from '../services/services';

/** Stores the request, because the system may end the app while the user reads the e-mail. */
async function sendCode(
  { api, capabilities, deviceStorage }: Services,
  email: string,
): Promise<CodeRequest> {
  await api.request(sendCodeEndpoint, { body: { email } });
  const codeRequest = { email, sentAtMs: capabilities.clock.now(), idempotencyKey: generateUuid() };
  await deviceStorage.updateState(() => ({ codeRequest }));
  return codeRequest;
}

export function useSendCode(): UseMutationResult<CodeRequest, Error, string> {
  const services = useServices();
  return useMutation({ mutationFn: (email: string) => sendCode(services, email) });
}

export function useVerifyCode({
  email,
  idempotencyKey,
}: CodeRequest): UseMutationResult<void, Error, string> {
  const { api, session, capabilities } = useServices();
  return useMutation({
    async mutationFn(code: string) {
      const body = { email, code, idempotencyKey, device: capabilities.device };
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
  const services = useServices();
  const { api, session, capabilities } = services;
  const navigation = useNavigation();
  return useMutation({
    async mutationFn() {
      const credential = await platformSignIn.requestCredential();
      if (!credential) return;
      const { displayName, ...tokens } = credential;
      const body = {
        provider: platformSignIn.provider,
        ...tokens,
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
        navigation.navigate('SignInCode', await sendCode(services, email));
      }
    },
  });
}
