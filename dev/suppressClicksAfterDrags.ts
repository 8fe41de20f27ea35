const MAX_CLICK_DISTANCE = 10;

/** On a phone, a swipe cancels the press beneath it. A mouse would still click the element where it began. */
export function suppressClicksAfterDrags(): void {
  let start = { x: 0, y: 0 };
  window.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      // `detail` is 0 for a click from the keyboard or a script.
      const isDrag =
        event.detail > 0 && Math.hypot(event.x - start.x, event.y - start.y) > MAX_CLICK_DISTANCE;
      if (isDrag) event.stopPropagation();
    },
    { capture: true },
  );
}
