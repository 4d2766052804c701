import { act, render, waitFor } from '@testing-library/react-native';
import { userRoutes } from '@traction/core/api/users';
import { App } from '../../App';
import { navigationRef } from '../../src/navigation/links';
import { loadDeviceState } from '../../src/storage/deviceState';
import { createFakeApi } from './fakeApi';
import { createFakeServices } from './fakeServices';

export function buildUser(overrides = {}) {
  return {
    id: '11111111-1111-4111-8111-111111111111',
    authId: 'google:test',
    displayName: 'Test Athlete',
    avatarUrl: null,
    level: 'beginner',
    goals: ['strength'],
    locale: 'en',
    theme: 'dark',
    accent: 'green',
    weightUnit: 'kg',
    whereabouts: 'mutual',
    xp: 0,
    xpLevel: 1,
    isPro: false,
    proExpiresAt: null,
    role: 'athlete',
    isOnboarded: true,
    suspensionReason: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** A phone for screen tests: program `api` and `services`, then render the whole app on them. */
export function createTestDevice() {
  const api = createFakeApi();
  const services = createFakeServices(api);

  function renderApp() {
    return render(<App services={services} />);
  }

  /** Stores a login as if `user` had signed in earlier. Null is a guest. */
  async function storeLogin(user) {
    api.on(userRoutes.getMe, () => user);
    await (await loadDeviceState(services)).saveLogin({ token: 'bearer-token', user });
  }

  async function renderScreen(name, { params, user = buildUser() } = {}) {
    await storeLogin(user);
    const view = await renderApp();
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
    await act(() => navigationRef.resetRoot({ routes: [{ name: 'Tabs' }, { name, params }] }));
    return view;
  }

  return { api, services, renderApp, storeLogin, renderScreen };
}
