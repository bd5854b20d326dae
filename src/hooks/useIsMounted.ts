import { useCallback, useEffect, useRef } from 'react';

/** For work that can finish after its screen has closed, and must then clean up its file. */
export function useIsMounted(): () => boolean {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return useCallback(() => isMounted.current, []);
}
