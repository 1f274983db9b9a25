import { useCallback, useRef, useState } from 'react';
import { getErrorCode } from '../errors/app-error';
import { useFocusRefresh } from './use-focus-refresh';

export interface RemoteValue<Value> {
  /** The last value that loaded. A failed refresh keeps it. */
  value: Value | null;
  errorCode: string | null;
  refresh: () => Promise<void>;
}

/** Loads what one screen needs and the phone does not store. `loadValue` must be stable. */
export function useRemoteValue<Value>(loadValue: () => Promise<Value>): RemoteValue<Value> {
  const [value, setValue] = useState<Value | null>(null);
  const [errorCode, setErrorCode] = useState<string | null>(null);
  const latestRequestId = useRef(0);

  const refresh = useCallback(async () => {
    const requestId = ++latestRequestId.current;
    setErrorCode(null);
    try {
      const loadedValue = await loadValue();
      if (requestId === latestRequestId.current) setValue(loadedValue);
    } catch (error) {
      if (requestId === latestRequestId.current) setErrorCode(getErrorCode(error));
    }
  }, [loadValue]);

  useFocusRefresh(refresh);
  return { value, errorCode, refresh };
}
