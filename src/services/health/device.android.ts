export { healthConnect as deviceHealthStore } from './healthConnect';
