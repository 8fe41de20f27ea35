import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a background render, so that the rest of a new screen paints first. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
