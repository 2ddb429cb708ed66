/**
 * On a phone, `scrollEnabled={false}` takes effect during a touch. A browser decides when the touch
 * starts, and would cancel a drag that began with a long press. This gives it the phone's behaviour.
 */
export function emulateScrollLock(): void {
  function isInsideLockedScrollView(element: Element | null): boolean {
    if (!element) return false;
    const { touchAction, overflowY } = getComputedStyle(element);
    return (
      (touchAction === 'none' && overflowY === 'hidden') ||
      isInsideLockedScrollView(element.parentElement)
    );
  }

  addEventListener(
    'touchstart',
    ({ target }) => {
      if (!(target instanceof HTMLElement)) return;
      // Touch events stay on their first target even after it is unmounted.
      target.ontouchmove = event => {
        if (!target.isConnected || isInsideLockedScrollView(target)) event.preventDefault();
      };
    },
    { passive: false },
  );
}
