import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

const CLOSING_ACTION_TYPES = ['GO_BACK', 'REPLACE'];

/**
 * Lets a screen close only once. The default router applies the repeated action of a closed screen,
 * such as the second tap on its Back button, to the screen that was below it.
 */
export function ignoreClosedScreens<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const { type, source } = action;
      const isSourceClosed =
        source !== undefined && !state.routes.some(({ key }) => key === source);
      if (isSourceClosed && CLOSING_ACTION_TYPES.includes(type)) return state;
      return router.getStateForAction(state, action, options);
    },
  };
}
