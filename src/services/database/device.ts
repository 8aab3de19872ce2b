export { connect as connectOnDevice } from './expoConnection';
