import { ROUTES } from './routes';

/** Returns to `route` if it is in the stack, and pushes it otherwise. */
export function openStep(navigation, route) {
  navigation.navigate(route, undefined, { pop: true });
}

function resetAboveHome(navigation, routes) {
  const [home] = navigation.getState().routes;
  navigation.reset({ index: routes.length, routes: [home, ...routes] });
}

/** Opens the first step that still needs a choice, with the earlier steps behind it. */
export function resumeDraft(navigation, { fabrics }) {
  const steps = [ROUTES.photo, ROUTES.fabric, ...(fabrics.length > 0 ? [ROUTES.style] : [])];
  resetAboveHome(
    navigation,
    steps.map((name) => ({ name }))
  );
}

/** Replaces the steps with the generation's result, so that Back leads to Home. */
export function finishSteps(navigation, generationId) {
  resetAboveHome(navigation, [{ name: ROUTES.result, params: { generationId } }]);
}
