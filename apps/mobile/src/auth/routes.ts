export type AuthRouteParams = {
  SignIn: undefined;
  SignInCode: { email: string };
};
