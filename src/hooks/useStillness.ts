export { useReducedMotion as useStillness } from 'react-native-reanimated';
