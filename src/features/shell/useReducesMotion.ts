import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export function useReducesMotion() {
  const [reduces, setReduces] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduces);
    const changes = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduces);
    return () => changes.remove();
  }, []);
  return reduces;
}
