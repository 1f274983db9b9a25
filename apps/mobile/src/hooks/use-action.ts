import { useRef, useState } from 'react';
import { getErrorCode } from '../errors/app-error';
import { reportError } from '../errors/report-error';
import { useServices } from '../services-context';
import { useConfirmation } from '../ui/confirmation';
import { describeError } from '../ui/describe-error';

export interface Action<Parameters extends unknown[] = []> {
  /** Never rejects. Does nothing while an earlier call is running. */
  run: (...parameters: Parameters) => Promise<void>;
  isRunning: boolean;
}

/** Runs `task` for a button, and shows its failure in a dialog under `failureTitle`. */
export function useAction<Parameters extends unknown[]>(
  failureTitle: string,
  task: (...parameters: Parameters) => Promise<unknown>,
): Action<Parameters> {
  const { ports } = useServices();
  const requestConfirmation = useConfirmation();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function run(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task(...parameters);
    } catch (error) {
      reportError(ports, 'action', error);
      void requestConfirmation({ title: failureTitle, message: describeError(getErrorCode(error)) });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
