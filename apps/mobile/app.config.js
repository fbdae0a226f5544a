const RELEASE_PROFILES = ['preview', 'production'];

module.exports = ({ config }) => {
  const buildProfile = process.env.EAS_BUILD_PROFILE;
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (RELEASE_PROFILES.includes(buildProfile) && !/^https:\/\/[^\s/]/.test(apiUrl ?? '')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL in a ${buildProfile} build, received ${apiUrl}`,
    );
  }
  // Without the operator's Firebase file, Android gets goal alerts only while the app is open.
  const googleServicesFile = process.env.GOOGLE_SERVICES_JSON;
  return { ...config, android: { ...config.android, googleServicesFile } };
};
