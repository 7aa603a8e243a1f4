import { parseAppConfig } from './appConfig';

const config = {
  firebase: { apiKey: 'key', projectId: 'project', appId: 'app' },
  mediaBaseUrl: 'https://media.example.org',
  websiteUrl: 'https://example.org',
};

it('names every missing setting', () => {
  const incompleteConfig = {
    ...config,
    firebase: { ...config.firebase, apiKey: '' },
    websiteUrl: '',
  };

  expect(() => parseAppConfig(incompleteConfig)).toThrow('firebase.apiKey, websiteUrl');
});

it('refuses a media address without HTTPS', () => {
  expect(() => parseAppConfig({ ...config, mediaBaseUrl: 'http://media.example.org' })).toThrow(
    'mediaBaseUrl',
  );
});

it('drops a trailing slash from an address', () => {
  const { websiteUrl } = parseAppConfig({ ...config, websiteUrl: 'https://example.org/' });

  expect(websiteUrl).toBe('https://example.org');
});

it('refuses a website address with a path', () => {
  expect(() => parseAppConfig({ ...config, websiteUrl: 'https://example.org/rahle' })).toThrow(
    'websiteUrl',
  );
});
