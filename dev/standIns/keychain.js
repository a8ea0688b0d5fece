const STORAGE_KEY = 'waypost-keychain';

export default {
  readCredentials: async () => JSON.parse(localStorage.getItem(STORAGE_KEY)),
  saveCredentials: async credentials =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(credentials)),
  removeCredentials: async () => localStorage.removeItem(STORAGE_KEY),
};
