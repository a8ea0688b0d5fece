export const createFakeKeychain = () => {
  let storedCredentials = null;

  return {
    readCredentials: async () => storedCredentials,
    saveCredentials: async credentials => {
      storedCredentials = credentials;
    },
    removeCredentials: async () => {
      storedCredentials = null;
    },
  };
};
