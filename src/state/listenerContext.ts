import type {TypedStartListening} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import type {Services} from '../services/services';
import type {Unsubscribe} from '../services/subscription';
import type {AppDispatch, AppSelector, RootState} from './types';

interface ListenerDependencies {
  services: Services;
  dispatch: AppDispatch;
  getState(): RootState;
  startListening: TypedStartListening<RootState, AppDispatch>;
  flushStorage(): Promise<void>;
}

export interface ListenerContext extends ListenerDependencies {
  /**
   * Runs `effect` now and whenever the selected value changes by shallow comparison. A cleanup
   * that `effect` returns runs before the next call.
   */
  watchState<Value>(
    selector: AppSelector<Value>,
    effect: (value: Value) => Unsubscribe | void,
  ): void;
  /** Calls `start` when the condition becomes true, and its cleanup when it becomes false. */
  runWhile(
    selectCondition: AppSelector<boolean>,
    start: () => Unsubscribe | void,
  ): void;
  /** Starts `task` and returns a function that aborts its signal. Reports a failure before the abort. */
  startTask(
    operation: string,
    task: (signal: AbortSignal) => Promise<unknown>,
  ): Unsubscribe;
  addCleanup(cleanup: Unsubscribe): void;
  runCleanups(): void;
}

export function createListenerContext(
  dependencies: ListenerDependencies,
): ListenerContext {
  const {services, getState, startListening} = dependencies;
  const cleanups: Unsubscribe[] = [];

  function watchState<Value>(
    selector: AppSelector<Value>,
    effect: (value: Value) => Unsubscribe | void,
  ): void {
    let lastRun: {value: Value; cleanup?: Unsubscribe | void} | null = null;
    let isRunning = false;

    const hasChanged = (): boolean =>
      !lastRun || !shallowEqual(lastRun.value, selector(getState()));

    // An effect can dispatch an action that changes its own value, so runs repeat and never nest.
    function runEffect(): void {
      isRunning = true;
      try {
        while (hasChanged()) {
          lastRun?.cleanup?.();
          lastRun = {value: selector(getState())};
          lastRun.cleanup = effect(lastRun.value);
        }
      } finally {
        isRunning = false;
      }
    }

    startListening({
      predicate: () => !isRunning && hasChanged(),
      effect: runEffect,
    });
    cleanups.push(() => lastRun?.cleanup?.());
    runEffect();
  }

  return {
    ...dependencies,
    watchState,
    runWhile: (selectCondition, start) =>
      watchState(selectCondition, isTrue => (isTrue ? start() : undefined)),
    startTask: (operation, task) => {
      const controller = new AbortController();
      task(controller.signal).catch(error => {
        if (!controller.signal.aborted) {
          services.crashReporter.reportError(error, operation);
        }
      });
      return () => controller.abort();
    },
    addCleanup: cleanup => cleanups.push(cleanup),
    runCleanups: () => cleanups.splice(0).forEach(cleanup => cleanup()),
  };
}
