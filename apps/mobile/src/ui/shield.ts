import { DOUBLE_TAP } from './double-tap';

function scrollBeneath(event: WheelEvent): void {
  event.preventDefault();
  document
    .elementsFromPoint(event.clientX, event.clientY)
    .find((element) => getComputedStyle(element).overflowY === 'auto')
    ?.scrollBy(event.deltaX, event.deltaY);
}

/**
 * In a browser, covers the spot of a press against the next. A shield also covers links and text
 * fields, and a script's click waits for it to go instead of being lost.
 */
export function raiseShield({ clientX, clientY, detail }: MouseEvent): void {
  // A press from the keyboard has a click count of 0.
  if (detail === 0) return;
  const { millis, reach } = DOUBLE_TAP;
  const shield = document.createElement('div');
  shield.dataset.testid = 'double-tap-shield';
  Object.assign(shield.style, {
    position: 'fixed',
    left: `${clientX - reach}px`,
    top: `${clientY - reach}px`,
    padding: `${reach}px`,
    zIndex: 10_000,
    cursor: 'pointer',
    touchAction: 'manipulation',
    webkitTapHighlightColor: 'transparent',
  });
  document.body.append(shield);

  // Unlike a timer, an animation starts only once the press's result has been drawn.
  const life = shield.animate(null, millis);
  life.onfinish = () => shield.remove();
  shield.onpointerdown = () => (life.currentTime = 0);
  // The focus stays where the press put it.
  shield.onmousedown = (event) => event.preventDefault();
  shield.onwheel = (event) => {
    shield.remove();
    scrollBeneath(event);
  };
}
