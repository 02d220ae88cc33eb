import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';
import { v4 as generateUuid } from 'uuid';

export function getRoutePatientId(route: { params?: object } | undefined): string | undefined {
  return (route?.params as { patientId?: string } | undefined)?.patientId;
}

/**
 * Overrides `router` to give a route a new key when its `patientId` changes. Opening another patient then removes the
 * previous patient's screen, which emits `beforeRemove`; a change of params alone emits no preventable event.
 */
export function keyRoutesByPatient<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const nextState = router.getStateForAction(state, action, options);
      if (nextState === null || nextState === state) {
        return nextState;
      }
      const routes = nextState.routes.map((route) => {
        const previousRoute = state.routes.find(({ key }) => key === route.key);
        const hasPatientChanged = previousRoute && getRoutePatientId(previousRoute) !== getRoutePatientId(route);
        return hasPatientChanged ? { name: route.name, params: route.params, key: generateUuid() } : route;
      });
      return { ...nextState, routes } as typeof nextState;
    },
  };
}
