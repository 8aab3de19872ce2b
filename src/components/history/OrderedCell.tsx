/** A phone's screen reader goes by where rows are drawn, so any order of cells will do. The browser has a twin. */
export { View as OrderedCell } from 'react-native';
