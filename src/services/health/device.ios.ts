export { healthKit as deviceHealthStore } from './healthKit';
