const RELEASE_PROFILES = ['preview', 'production'];

module.exports = ({ config }) => {
  const buildProfile = process.env.EAS_BUILD_PROFILE;
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (RELEASE_PROFILES.includes(buildProfile) && !/^https:\/\/[^\s/]/.test(apiUrl ?? '')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL in a ${buildProfile} build, received ${apiUrl}`,
    );
  }
  return config;
};
