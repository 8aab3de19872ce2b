import { LATER_SCREENS, type LaterName, type Screen } from './laterScreens';

// A phone has all its code in one bundle.
export { Toaster as LaterToaster } from '@/components/shell/Toaster';

export function later(name: LaterName): () => Screen {
  return LATER_SCREENS[name];
}
