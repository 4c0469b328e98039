// Notices from React DOM and react-native-web about code that is correct on a
// device. Anything else in the preview's console is worth reading.
const BROWSER_ONLY_NOTICES = [
  'Download the React DevTools',
  'Running application "Dayleaf"',
  'props.pointerEvents is deprecated',
  'style props are deprecated. Use "',
  '`useNativeDriver` is not supported',
  'BackHandler is not supported on web',
];

for (const level of ['info', 'log', 'warn', 'error']) {
  const writeMessage = console[level];
  console[level] = (message, ...values) => {
    const isNotice =
      typeof message === 'string' &&
      BROWSER_ONLY_NOTICES.some(notice => message.includes(notice));
    if (!isNotice) {
      writeMessage(message, ...values);
    }
  };
}
