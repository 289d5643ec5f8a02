import { AppState } from 'react-native';

import { nativeAppLifecycle } from './app-lifecycle';

test('reports only transitions to and from the background', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  nativeAppLifecycle.subscribe(listener);

  for (const state of ['inactive', 'active', 'inactive', 'background', 'active'] as const) {
    addEventListener.mock.lastCall?.[1](state);
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
