import { useEffect } from 'react';

import { onTapGuard } from '@/components/controls/tapGuard';

/** In the page itself, since a sheet lies above the app's own tree. */
export function TapShield() {
  useEffect(() => {
    const shield = document.createElement('div');
    // The field that the first tap focused keeps the focus.
    shield.onmousedown = (event) => event.preventDefault();
    onTapGuard((spot) => {
      if (!spot) return shield.remove();
      const box = Object.entries(spot).map(([side, pixels]) => `${side}:${pixels}px`);
      shield.style.cssText = ['position:fixed', 'z-index:10000', 'touch-action:manipulation', ...box].join(';');
      document.body.append(shield);
    });
    return () => shield.remove();
  }, []);
  return null;
}
