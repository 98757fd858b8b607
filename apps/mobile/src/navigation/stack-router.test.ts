import { CommonActions, StackActions, StackRouter } from '@react-navigation/native';
import { ignoreClosedScreens } from './stack-router';

const routeNames = ['Tabs', 'TeamDetail', 'InviteMember'];

/** Applies `action` to the stack of Tabs and Team detail, and returns the resulting screens. */
function applyAction(action, source) {
  const routes = ['Tabs', 'TeamDetail'].map(name => ({ key: name, name }));
  const state = { key: 'stack', index: 1, routeNames, routes, preloadedRoutes: [] };
  const options = { routeNames, routeParamList: {}, routeGetIdList: {} };
  const router = ignoreClosedScreens(StackRouter({}));
  return router
    .getStateForAction(state, { ...action, source }, options)
    .routes.map(({ name }) => name);
}

it.each([CommonActions.goBack(), StackActions.replace('InviteMember')])(
  'ignores $type from a closed screen',
  action => {
    expect(applyAction(action, 'InviteMember')).toEqual(['Tabs', 'TeamDetail']);
  },
);

it('goes back from the open screen', () => {
  expect(applyAction(CommonActions.goBack(), 'TeamDetail')).toEqual(['Tabs']);
});

it("goes back for Android's back button, which names no source", () => {
  expect(applyAction(CommonActions.goBack())).toEqual(['Tabs']);
});
