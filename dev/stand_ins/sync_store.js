export function createSyncStore(registry) {
  const getStatus = registry.addState({
    name: 'sync',
    label: 'Cloud account',
    values: ['available', 'signedOut', 'quotaExceeded', 'error'],
  });

  return {getStatus: async () => getStatus()};
}
