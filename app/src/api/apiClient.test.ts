import { accountRoutes } from '@mesura/domain/accounts';
import { createApiClient } from './apiClient';
import { describeError, NetworkError } from './errors';

const onRefusal = jest.fn();
const client = createApiClient({ serverUrl: 'http://127.0.0.1', token: 'secret', onRefusal });

function mockFetch(implementation) {
  return jest.spyOn(globalThis, 'fetch').mockImplementation(implementation);
}

afterEach(() => {
  globalThis.fetch.mockRestore();
  onRefusal.mockClear();
  jest.useRealTimers();
});

test('the token is sent as a bearer header', async () => {
  const fetchMock = mockFetch(async () => Response.json({}));
  await client.call(accountRoutes.get, {});
  expect(fetchMock.mock.calls[0][1].headers.authorization).toBe('Bearer secret');
});

test('a request times out after 15 seconds', async () => {
  jest.useFakeTimers();
  const fetchMock = mockFetch(
    (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const request = client.call(accountRoutes.get, {});

  jest.advanceTimersByTime(14_999);
  expect(fetchMock.mock.calls[0][1].signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);

  await expect(request).rejects.toThrow(NetworkError);
});

test("a refusal is described with the server's message", async () => {
  mockFetch(async () => Response.json({ code: 'overlap', message: 'That time is taken.' }, { status: 409 }));
  expect(await client.call(accountRoutes.get, {}).catch(describeError)).toBe('That time is taken.');
});

test.each([401, 502])("a proxy's HTML page with status %i is a network failure, not a refusal", async (status) => {
  mockFetch(async () => new Response('<html></html>', { status }));
  await expect(client.call(accountRoutes.get, {})).rejects.toThrow(NetworkError);
  expect(onRefusal).not.toHaveBeenCalled();
});
