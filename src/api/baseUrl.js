const DEBUG_BASE_URL = 'http://localhost:8000';

export const resolveApiBaseUrl = ({ configuredUrl, isDebugBuild }) => {
  if (isDebugBuild) {
    return DEBUG_BASE_URL;
  }
  if (!configuredUrl.startsWith('https://')) {
    throw new Error(
      `apiBaseUrl=${configuredUrl} in app.json must use https in a release build`,
    );
  }
  return configuredUrl;
};
