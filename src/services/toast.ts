import { AccessibilityInfo } from 'react-native';

import { createSignal } from './signal';

const OFFER_MS = 8000;

export type ToastKind = 'success' | 'error';

/** A message with something to do about it, such as Undo. Nothing that follows cuts its time short. */
interface Offer {
  id: number;
  kind: ToastKind;
  message: string;
  detail?: string;
  label: string;
  run(): void;
}

/** The latest toast, which waits here if the toaster is not there yet. */
export const notice = createSignal<{ type: ToastKind; message: string } | null>(null);

/** Newest first. */
export const offers = createSignal<readonly Offer[]>([]);
let made = 0;

function show(type: ToastKind, message: string): void {
  notice.set({ type, message });
  AccessibilityInfo.announceForAccessibility(message);
}

function withdraw(id: number): void {
  offers.set(offers.get().filter((open) => open.id !== id));
}

function offer(words: Omit<Offer, 'id'>): void {
  const id = (made += 1);
  offers.set([{ ...words, id }, ...offers.get()]);
  setTimeout(() => withdraw(id), OFFER_MS);
  AccessibilityInfo.announceForAccessibility(words.message);
}

export const toast = {
  done: (message: string): void => show('success', message),
  failed: (message: string): void => show('error', message),
  hide: (): void => notice.set(null),
  offer,
  withdraw,
  withdrawAll: (): void => offers.set([]),
};
