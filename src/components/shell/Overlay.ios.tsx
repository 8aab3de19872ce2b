// iOS cannot present a Modal from under a modal screen, so it draws on the window.
export { FullWindowOverlay as Overlay } from 'react-native-screens';
