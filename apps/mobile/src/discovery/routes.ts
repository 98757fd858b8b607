export type DiscoveryRouteParams = {
  Discover: undefined;
  Requests: undefined;
  BlockedPeople: undefined;
  MyContactLink: undefined;
  ContactLink: { token: string };
};
