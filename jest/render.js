import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';

import { DialogOverlay } from '../components/DialogOverlay';
import { ToastOverlay } from '../components/ToastOverlay';
import { queryClient } from '../services/QueryService';

const Pages = createNativeStackNavigator();

/** Renders a component as the one screen of a navigator, under the app's providers. */
export function renderScreen(component, params) {
  return render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Pages.Navigator screenOptions={{ headerShown: false }}>
          <Pages.Screen name="Tested" component={component} initialParams={params} />
        </Pages.Navigator>
      </NavigationContainer>
      <DialogOverlay />
      <ToastOverlay />
    </QueryClientProvider>,
  );
}

/**
 * Answers the app's calls from `routes`, such as `{ 'GET /me': body }`. An answer may be a function of the request's
 * body, and one with a numeric `status` is a refusal. Returns the calls as they are made.
 */
export function answerWith(routes) {
  const calls = [];
  global.fetch = async (url, { method = 'GET', body, headers }) => {
    const route = `${method} ${new URL(url).pathname}`;
    const sent = body && JSON.parse(body);
    calls.push({ route, url, body: sent, headers });
    const given = routes[route] ?? { status: 404, code: 'not_found', message: 'This is not available.' };
    const answer = await (typeof given === 'function' ? given(sent) : given);
    return { status: Number.isInteger(answer.status) ? answer.status : 200, text: async () => JSON.stringify(answer) };
  };
  return calls;
}
