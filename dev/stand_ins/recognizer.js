export function createRecognizer(registry) {
  const getOutcome = registry.addState({
    name: 'recognizer',
    label: 'Handwriting recognition',
    values: ['success', 'error'],
  });

  return {
    requiresConsent: false,
    async prepare() {},
    async recogniseLines(lines) {
      if (getOutcome() === 'error') {
        throw new Error('Recognition failed');
      }
      return lines.map(() => 'river');
    },
  };
}
