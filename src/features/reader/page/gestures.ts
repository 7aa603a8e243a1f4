import type { Paginator, Step } from './paginator';

const DRAG_START_DISTANCE = 10;
const TURN_DISTANCE = 36;
const EDGE_WIDTH_FRACTION = 0.25;

const KEY_SIDES: Record<string, Side | undefined> = { ArrowLeft: -1, ArrowRight: 1 };

/** -1 is the left and 1 the right. */
type Side = 1 | -1;

interface Drag {
  startX: number;
  distance: number;
  maxDistance: number;
}

interface GestureOptions {
  surface: HTMLElement;
  paginator: Paginator;
  /** The side on which later pages lie. */
  forwardSide: Side;
  /** Returns false if `target` is not part of a link. */
  pressLink: (target: Element) => boolean;
  pressCentre: () => void;
}

/** Turns pages by swipe, edge tap and arrow key. */
export function listenForGestures(options: GestureOptions): void {
  const { surface, paginator, forwardSide } = options;
  const getStep = (side: Side): Step => (side === forwardSide ? 1 : -1);
  // Dragging to the left reveals the page on the right.
  const getDragStep = (distance: number): Step => getStep(distance < 0 ? 1 : -1);
  let drag: Drag | undefined;
  let hasDragged = false;

  surface.addEventListener('pointerdown', (event) => {
    if (event.isPrimary) {
      drag = { startX: event.clientX, distance: 0, maxDistance: 0 };
      hasDragged = false;
    }
  });

  surface.addEventListener('pointermove', (event) => {
    if (!drag || !event.isPrimary) {
      return;
    }
    drag.distance = event.clientX - drag.startX;
    drag.maxDistance = Math.max(drag.maxDistance, Math.abs(drag.distance));
    hasDragged = drag.maxDistance > DRAG_START_DISTANCE;
    if (hasDragged) {
      paginator.drag(drag.distance, getDragStep(drag.distance));
    }
  });

  function endDrag(event: PointerEvent): void {
    if (!drag || !event.isPrimary) {
      return;
    }
    const distance = Math.abs(drag.distance);
    const isReversed = drag.maxDistance - distance > TURN_DISTANCE;
    if (event.type === 'pointerup' && distance >= TURN_DISTANCE && !isReversed) {
      paginator.turnPage(getDragStep(drag.distance));
    } else if (hasDragged) {
      paginator.cancelDrag();
    }
    drag = undefined;
  }
  window.addEventListener('pointerup', endDrag);
  window.addEventListener('pointercancel', endDrag);

  surface.addEventListener('click', (event) => {
    if (
      hasDragged ||
      document.elementsFromPoint(event.clientX, event.clientY).some(options.pressLink)
    ) {
      return;
    }
    const edgeWidth = window.innerWidth * EDGE_WIDTH_FRACTION;
    if (event.clientX < edgeWidth) {
      paginator.turnPage(getStep(-1));
    } else if (event.clientX > window.innerWidth - edgeWidth) {
      paginator.turnPage(getStep(1));
    } else {
      options.pressCentre();
    }
  });

  window.addEventListener('keydown', (event) => {
    const side = KEY_SIDES[event.key];
    if (side) {
      paginator.turnPage(getStep(side));
    }
  });
}
