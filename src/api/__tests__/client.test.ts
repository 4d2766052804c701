import { userRoutes } from '@traction/core/api/users';
import { createApiClient } from '../client';
import { NetworkError } from '../errors';

test.each([200, 401, 403])(
  'treats an HTML page with status %i as a network failure',
  async status => {
    const network = {
      apiUrl: '',
      fetch: async () => new Response('<html>Wi-Fi login</html>', { status }),
    };
    const api = createApiClient({
      network,
      token: 'token',
      getLocale: () => 'en',
      onUnauthenticated: jest.fn(),
    });

    await expect(api.call(userRoutes.getMe, {})).rejects.toBeInstanceOf(NetworkError);
  },
);
