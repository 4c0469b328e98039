import {getResponseEntryId} from '../../src/utils/ids';

// The expected value is Python's uuid.uuid5 of the namespace and the prompt id.
test('a response id is the RFC 9562 version 5 UUID of its prompt id', () => {
  expect(getResponseEntryId('2027-01-11:guided:1')).toBe(
    '4dc93443-247a-5b12-98cd-cfe3d79eb9d3',
  );
});
