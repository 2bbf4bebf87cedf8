import { useCallback, useEffect, useRef } from 'react';

/** A stable function that calls the newest `callback`, for listeners that are registered once. */
export function useLatestCallback(callback: () => void): () => void {
  const callbackRef = useRef(callback);
  useEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback(() => callbackRef.current(), []);
}
