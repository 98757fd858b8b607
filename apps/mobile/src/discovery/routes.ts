export type DiscoveryRouteParams = {
  Discover: undefined;
  Requests: undefined;
  BlockedPeople: undefined;
};
