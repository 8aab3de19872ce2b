/** What every screen stands in: a crash takes that screen alone, and the others stay usable. */
export { CrashBoundary as Scene } from '@/components/shell/CrashBoundary';
