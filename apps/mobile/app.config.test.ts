import createConfig from './app.config';

const config = { name: 'Parciômetro' };

function setBuildEnvironment(profile: string, apiUrl: string | undefined) {
  Object.assign(process.env, { EAS_BUILD_PROFILE: profile, EXPO_PUBLIC_API_URL: apiUrl });
}

test.each([
  ['production', 'http://api.example.com'],
  ['production', undefined],
  ['preview', 'https://'],
])('a %s build refuses the API address %s', (profile, apiUrl) => {
  setBuildEnvironment(profile, apiUrl);

  expect(() => createConfig({ config })).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
});

test.each([
  ['production', 'https://api.example.com'],
  ['development', 'http://192.168.0.10:3000'],
])('a %s build accepts the API address %s', (profile, apiUrl) => {
  setBuildEnvironment(profile, apiUrl);

  expect(createConfig({ config })).toMatchObject({ name: 'Parciômetro' });
});
