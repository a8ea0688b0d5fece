import { startTemporaryStack } from '../../dev/scripts/temporaryStack.mjs';

export default async function startStack(config) {
  const { apiUrl, previewUrl, stopStack } = await startTemporaryStack(
    config.metadata.stackOptions,
  );
  process.env.E2E_API_URL = apiUrl;
  process.env.E2E_PREVIEW_URL = previewUrl;
  return stopStack;
}
