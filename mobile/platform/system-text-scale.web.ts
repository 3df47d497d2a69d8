import { useEffect, useState } from 'react';

const STANDARD_FONT_SIZE = 16;

function readScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / STANDARD_FONT_SIZE;
}

/** Follows the browser's font size, which react-native-web ignores. */
export function useSystemTextScale(): number {
  const [scale, setScale] = useState(readScale);
  useEffect(() => {
    // No event tells of a new font size, but a box of one rem changes with it.
    const probe = document.createElement('div');
    probe.style.cssText = 'position:fixed;top:0;width:1rem;height:1rem;visibility:hidden';
    document.body.append(probe);
    const observer = new ResizeObserver(() => setScale(readScale()));
    observer.observe(probe);
    return () => {
      observer.disconnect();
      probe.remove();
    };
  }, []);
  return scale;
}
