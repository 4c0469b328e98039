export function createAuthentication(registry) {
  const getOutcome = registry.addState({
    name: 'authentication',
    label: 'Face ID or passcode',
    values: ['success', 'cancelled', 'unavailable'],
  });

  return {
    isAvailable: async () => getOutcome() !== 'unavailable',
    authenticate: async () => getOutcome(),
    // There is no app switcher to cover.
    setContentHidden() {},
  };
}
