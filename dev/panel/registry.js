/**
 * Holds the states and actions that the fakes declare. The dev panel and tests
 * change them by name. `initialValues` overrides the first value of a state.
 */
export function createRegistry(initialValues = {}) {
  const states = new Map();
  const actions = new Map();
  const listeners = new Set();

  function getEntry(entries, name) {
    if (!entries.has(name)) {
      const knownNames = [...entries.keys()].join(', ');
      throw new Error(`Unknown name "${name}"; expected one of ${knownNames}`);
    }
    return entries.get(name);
  }

  function checkValue({name, values}, value) {
    if (!values.includes(value)) {
      throw new Error(
        `Invalid ${name} "${value}"; expected one of ${values.join(', ')}`,
      );
    }
  }

  return {
    /** Declares a state of string `values`, and returns its getter. */
    addState({name, label, values, initialValue = values[0], onChange}) {
      const value = initialValues[name] ?? initialValue;
      const state = {name, label, values, value, onChange};
      checkValue(state, value);
      states.set(name, state);
      return () => state.value;
    },

    addAction({name, label, run}) {
      actions.set(name, {name, label, run});
    },

    /** Returns the result of the state's `onChange`, which may be a promise. */
    setState(name, value) {
      const state = getEntry(states, name);
      checkValue(state, value);
      state.value = value;
      listeners.forEach(listener => listener(name, value));
      return state.onChange?.(value);
    },

    runAction: (name, ...parameters) =>
      getEntry(actions, name).run(...parameters),
    listStates: () => [...states.values()],
    listActions: () => [...actions.values()],

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
