import type { CodeRequest } from '../services/device-storage';

export type AuthRouteParams = {
  SignIn: undefined;
  SignInCode: CodeRequest;
};
