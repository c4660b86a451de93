import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { TABS } from './HomeTabs';
import { ROUTES } from './routes';

const BASE = Platform.OS === 'web' ? '/app' : '';
const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));
const withPaths = ROUTES.filter(({ path }) => path);

/** A screen without a path of its own keeps the address of the one under it, and its params out of the history. */
function addressable(state) {
  const routes = state.routes.filter(({ name }) => name === 'Home' || withPaths.some((route) => route.name === name));
  return routes.length > 0 ? { routes, index: routes.length - 1 } : { routes: [{ name: 'Home' }] };
}

function stateOfLink(path, config) {
  const state = getStateFromPath(path.replace(/^\/?app(\/|$)/, '/'), config);
  // The navigator would put this path, which has lost its base, in the address bar, where a reload would fail.
  if (state) delete findFocusedRoute(state).path;
  return state;
}

export const linking = {
  prefixes: [Linking.createURL('/')],
  config: { screens: { Home: { screens: pathsOf(TABS) }, ...pathsOf(withPaths) } },
  getStateFromPath: stateOfLink,
  getPathFromState: (state, config) => BASE + getPathFromState(addressable(state), config),
};
