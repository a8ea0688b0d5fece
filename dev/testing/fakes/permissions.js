/** Every permission is granted until a test changes `statuses`. */
export const createFakePermissions = () => {
  const statuses = {};
  const getStatus = async name => statuses[name] ?? 'granted';

  return {
    statuses,
    checkPermission: getStatus,
    requestPermission: getStatus,
    openSettings: jest.fn(),
  };
};
