const RECOGNISED_TEXT = 'river';

/** Reads every line as "river". With consent required, it behaves as Android's does. */
export function createRecognizer(registry) {
  const getOutcome = registry.addState({
    name: 'recognizer',
    label: 'Handwriting recognition',
    values: ['success', 'error', 'unavailable'],
  });
  const getConsentRule = registry.addState({
    name: 'recognizerConsent',
    label: 'Recognition consent (restart to apply)',
    values: ['notRequired', 'required'],
  });

  return {
    requiresConsent: getConsentRule() === 'required',

    async prepare() {
      if (getOutcome() === 'unavailable') {
        throw new Error('The recognition model could not be downloaded');
      }
    },

    async recogniseLines(lines) {
      if (getOutcome() !== 'success') {
        throw new Error(`Recognition failed in state ${getOutcome()}`);
      }
      return lines.map(() => RECOGNISED_TEXT);
    },
  };
}
