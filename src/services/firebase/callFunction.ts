import {type Functions, httpsCallable} from 'firebase/functions';

import type {Callable} from '../../../domain/backend/callables';
import {runRequest} from './requests';
import type {Session} from './session';

export type CallFunction = <Request, Response>(
  callable: Callable<Request, Response>,
  request: Request,
  timeoutMs?: number,
) => Promise<Response>;

export function createFunctionCaller(
  functions: Functions,
  session: Session,
): CallFunction {
  return ({name, responseSchema}, request, timeoutMs) =>
    runRequest(
      name,
      async () => {
        const user = await session.requireUser();
        // The Functions SDK ignores a failed token refresh, which is how a deleted account shows.
        await user.getIdToken();
        const {data} = await httpsCallable(functions, name)(request);
        return responseSchema.parse(data);
      },
      timeoutMs,
    );
}
