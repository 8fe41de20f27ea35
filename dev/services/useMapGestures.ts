import { type DOMAttributes, type MouseEvent, type PointerEvent, useRef } from 'react';

const DRAG_THRESHOLD = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 240;
const WHEEL_END_DELAY_MS = 150;

/** An offset from the centre of the view, in screen points. */
export interface ScreenOffset {
  x: number;
  y: number;
}

interface GestureCallbacks {
  /** The location at `from` must move to `to`, while the zoom changes by `zoomDelta`. */
  onChange: (from: ScreenOffset, to: ScreenOffset, zoomDelta: number) => void;
  onEnd: () => void;
}

function getOffset({ currentTarget, clientX, clientY }: MouseEvent): ScreenOffset {
  const { left, top, width, height } = currentTarget.getBoundingClientRect();
  return { x: clientX - left - width / 2, y: clientY - top - height / 2 };
}

function getDistance(first: ScreenOffset, second: ScreenOffset): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function getMidpoint(first: ScreenOffset, second: ScreenOffset): ScreenOffset {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Returns the DOM event handlers that recognize drag, pinch and wheel gestures. */
export function useMapGestures({ onChange, onEnd }: GestureCallbacks): DOMAttributes<HTMLElement> {
  const pointersRef = useRef(new Map<number, ScreenOffset>());
  const wheelTimeoutRef = useRef<number>(undefined);

  function removePointer({ pointerId }: PointerEvent): void {
    pointersRef.current.delete(pointerId);
  }

  return {
    onPointerDown: (event) => pointersRef.current.set(event.pointerId, getOffset(event)),
    onPointerMove(event) {
      const { currentTarget, pointerId } = event;
      const from = pointersRef.current.get(pointerId);
      if (!from) return;
      const to = getOffset(event);
      // A captured pointer no longer clicks a marker, so the capture starts only once it has moved.
      if (!currentTarget.hasPointerCapture(pointerId) && getDistance(from, to) < DRAG_THRESHOLD) return;
      currentTarget.setPointerCapture(pointerId);
      pointersRef.current.set(pointerId, to);

      const other = [...pointersRef.current.values()].find((offset) => offset !== to);
      if (!other) return onChange(from, to, 0);
      const zoomDelta = Math.log2(getDistance(to, other) / getDistance(from, other));
      onChange(getMidpoint(from, other), getMidpoint(to, other), zoomDelta);
    },
    onPointerUp: removePointer,
    onPointerLeave: removePointer,
    onLostPointerCapture: (event) => event.target === event.currentTarget && onEnd(),
    onWheel(event) {
      const offset = getOffset(event);
      onChange(offset, offset, -event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL);
      window.clearTimeout(wheelTimeoutRef.current);
      wheelTimeoutRef.current = window.setTimeout(onEnd, WHEEL_END_DELAY_MS);
    },
  };
}
