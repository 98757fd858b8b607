export type AuthRouteParams = {
  SignIn: undefined;
};
