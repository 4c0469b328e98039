import {createRegistry} from '../../dev/panel/registry';

const DISK = {name: 'disk', label: 'Disk', values: ['available', 'full']};

test('a state starts at its first value', () => {
  expect(createRegistry().addState(DISK)()).toBe('available');
});

test("the registry's initial values override a state's own", () => {
  const registry = createRegistry({disk: 'full'});
  expect(registry.addState({...DISK, initialValue: 'available'})()).toBe(
    'full',
  );
});

test('onChange receives the new value', () => {
  const registry = createRegistry();
  const onChange = jest.fn();
  registry.addState({...DISK, onChange});
  registry.setState('disk', 'full');
  expect(onChange.mock.calls).toEqual([['full']]);
});

test('a misspelt value is refused with the valid ones', () => {
  const registry = createRegistry();
  registry.addState(DISK);
  expect(() => registry.setState('disk', 'ful')).toThrow('available, full');
});
