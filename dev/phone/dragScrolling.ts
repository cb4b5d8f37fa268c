const DRAG_THRESHOLD_PX = 8;

const AXES = {
  x: { overflow: 'overflowX', scrollSize: 'scrollWidth', clientSize: 'clientWidth', offset: 'scrollLeft' },
  y: { overflow: 'overflowY', scrollSize: 'scrollHeight', clientSize: 'clientHeight', offset: 'scrollTop' },
} as const;

type Axis = keyof typeof AXES;

function findScrollContainer(element: Element | null, axis: Axis): Element | null {
  if (!element) return null;
  const { overflow, scrollSize, clientSize } = AXES[axis];
  const isScrollable =
    getComputedStyle(element)[overflow] === 'auto' && element[scrollSize] > element[clientSize];
  return isScrollable ? element : findScrollContainer(element.parentElement, axis);
}

function trackDrag(start: PointerEvent): void {
  const { target } = start;
  if (start.pointerType !== 'mouse' || !(target instanceof Element) || target.matches('input, textarea'))
    return;

  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  let drag: { axis: Axis; container: Element | null; startOffset: number } | undefined;

  const scrollContainer = (event: PointerEvent) => {
    const delta = { x: event.clientX - start.clientX, y: event.clientY - start.clientY };
    if (!drag) {
      if (Math.hypot(delta.x, delta.y) < DRAG_THRESHOLD_PX) return;
      const axis = Math.abs(delta.x) > Math.abs(delta.y) ? 'x' : 'y';
      const container = findScrollContainer(target, axis);
      drag = { axis, container, startOffset: container?.[AXES[axis].offset] ?? 0 };
    }
    if (drag.container) drag.container[AXES[drag.axis].offset] = drag.startOffset - delta[drag.axis];
  };

  window.addEventListener('pointermove', scrollContainer, options);
  window.addEventListener('click', (event) => drag?.container && event.stopPropagation(), options);
  // The click follows `pointerup` in the same task, so the listeners are removed one task later.
  for (const type of ['pointerup', 'pointercancel']) {
    window.addEventListener(type, () => setTimeout(() => controller.abort()), options);
  }
}

/** Lets a mouse drag a scroll view as a finger does. Returns the function that disables it. */
export function enableDragScrolling(): () => void {
  window.addEventListener('pointerdown', trackDrag, true);
  return () => window.removeEventListener('pointerdown', trackDrag, true);
}
