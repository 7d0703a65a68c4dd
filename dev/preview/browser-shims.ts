import { TextInput } from 'react-native';

const MAX_CLICK_DISTANCE = 12;

// Phone inputs have no focus ring, and multi-line ones grow with their text.
const INPUT_CSS = `
  input, textarea { outline: none; }
  textarea { field-sizing: content; }
  * { scrollbar-width: none; }
`;

// On the web, gesture-handler disables touch scrolling over every view that has a gesture.
const GESTURE_CSS = `
  [data-testid^='swipe-'] { touch-action: pan-y !important; }
  [data-testid='board'] { touch-action: pan-x pan-y !important; }
`;

/** Makes react-native-web behave as React Native does where the app depends on it. */
export function applyBrowserShims(): void {
  const style = document.createElement('style');
  style.textContent = INPUT_CSS + GESTURE_CSS;
  document.head.append(style);

  // The bottom sheet calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  // A browser scrolls a clipped container to a focused input, which displaces an opening sheet.
  const focusElement = HTMLElement.prototype.focus;
  HTMLElement.prototype.focus = function focusWithoutScrolling(): void {
    focusElement.call(this, { preventScroll: true });
  };

  suppressClickAfterDrag();
  document.addEventListener('keydown', handleDoneKey, { capture: true });
  // Touch events go to the first element touched, even after a drag removes it from the page.
  document.addEventListener(
    'touchstart',
    ({ target }) => target?.addEventListener('touchmove', preventScrollDuringDrag),
    { passive: false },
  );
}

/** A browser would start to scroll and cancel the drag; a phone lets the active gesture win. */
function preventScrollDuringDrag(event: Event): void {
  if (document.querySelector('[data-testid="dragged-card"]')) event.preventDefault();
}

/** react-native-web ignores `submitBehavior`, so Enter would add a line to a title. */
function handleDoneKey(event: KeyboardEvent): void {
  const { key, target } = event;
  if (key !== 'Enter' || !(target instanceof HTMLTextAreaElement) || target.enterKeyHint !== 'done')
    return;

  event.preventDefault();
  target.blur();
  document.querySelector<HTMLElement>('[aria-label="Add"]')?.click();
}

/** A browser ends a mouse drag with a click; on a phone, a swipe cancels the press. */
function suppressClickAfterDrag(): void {
  let startX = 0;
  document.addEventListener('pointerdown', ({ clientX }) => (startX = clientX), { capture: true });
  document.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE)
        event.stopPropagation();
    },
    { capture: true },
  );
}
