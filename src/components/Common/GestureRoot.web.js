// Gestures need no root in a browser, and importing one would put their libraries in the first load.
export { View as default } from 'react-native';
