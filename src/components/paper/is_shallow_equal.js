export function isShallowEqual(first, second) {
  'worklet';
  return Object.keys({...first, ...second}).every(
    key => first[key] === second[key],
  );
}
