import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { createPlatformSignIn as createGoogleSignIn } from './platform-sign-in.android';
import { createPlatformSignIn as createAppleSignIn } from './platform-sign-in.ios';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: { Error: { CANCELED: '1001' }, Operation: {}, Scope: {}, performRequest: jest.fn() },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

beforeEach(() => jest.resetAllMocks());

describe('Apple', () => {
  const requestCredential = () =>
    createAppleSignIn({ isAppleSignInEnabled: true }).requestCredential();

  it('is absent unless enabled', () => {
    expect(createAppleSignIn({ isAppleSignInEnabled: false })).toBeNull();
  });

  it('returns the token, the raw nonce, the authorization code and the name', async () => {
    const fullName = { givenName: 'Maya', familyName: 'Chen' };
    appleAuth.performRequest.mockResolvedValue({
      identityToken: 'token',
      nonce: 'raw',
      authorizationCode: 'code',
      fullName,
    });

    expect(await requestCredential()).toEqual({
      identityToken: 'token',
      nonce: 'raw',
      authorizationCode: 'code',
      displayName: 'Maya Chen',
    });
  });

  it('omits the name when Apple does not share it', async () => {
    const fullName = { givenName: null, familyName: null };
    appleAuth.performRequest.mockResolvedValue({ identityToken: 'token', nonce: 'raw', fullName });

    expect((await requestCredential()).displayName).toBeUndefined();
  });

  it('returns null when the user cancels', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1001' });

    expect(await requestCredential()).toBeNull();
  });

  it('rejects any other failure', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1004' });

    await expect(requestCredential()).rejects.toEqual({ code: '1004' });
  });
});

describe('Google', () => {
  const SUCCESS = { type: 'success', data: { idToken: 'token', user: { name: 'Maya Chen' } } };
  const requestCredential = () =>
    createGoogleSignIn({ googleWebClientId: 'client' }).requestCredential();

  it('is absent without a client id', () => {
    expect(createGoogleSignIn({ googleWebClientId: null })).toBeNull();
  });

  it('returns the token and the name', async () => {
    GoogleSignin.signIn.mockResolvedValue(SUCCESS);

    expect(await requestCredential()).toEqual({ identityToken: 'token', displayName: 'Maya Chen' });
  });

  it('does not cache the account for the next sign-in', async () => {
    GoogleSignin.signIn.mockResolvedValue(SUCCESS);

    await requestCredential();

    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  it('returns null when the user cancels', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await requestCredential()).toBeNull();
  });

  it('rejects without Play services', async () => {
    GoogleSignin.hasPlayServices.mockRejectedValue({ code: 'PLAY_SERVICES_NOT_AVAILABLE' });

    await expect(requestCredential()).rejects.toEqual({ code: 'PLAY_SERVICES_NOT_AVAILABLE' });
  });
});
