import { requireHttpsUrl } from '../../src/shared/api/requireHttpsUrl';

test.each([undefined, 'http://api.gatebook.example'])('refuses the API URL %s', (apiUrl) => {
  expect(() => requireHttpsUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
});
