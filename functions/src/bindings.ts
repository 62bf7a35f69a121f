import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {onInit} from 'firebase-functions/v2/core';
import {onDocumentWritten} from 'firebase-functions/v2/firestore';
import {
  type CallableFunction,
  HttpsError,
  onCall,
} from 'firebase-functions/v2/https';
import {z} from 'zod';

import type {Callable} from '../../domain/backend/callables';
import type {CallContext, DocumentChange, ServerContext} from './context';

// Deployment imports this module without credentials, so the Admin SDK starts with the instance.
onInit(() => initializeApp());

export function createServerContext(): ServerContext {
  return {firestore: getFirestore(), auth: getAuth(), nowMs: Date.now()};
}

/** The callable protocol sends the result of a handler that returns nothing as null. */
type HandlerResult<Response> = Response extends null ? void : Response;

export function bindCallable<Request, Response>(
  {name, requestSchema}: Callable<Request, Response>,
  handleCall: (
    context: CallContext,
    request: Request,
  ) => Promise<HandlerResult<NoInfer<Response>>>,
): CallableFunction<unknown, unknown> {
  return onCall<unknown>(({auth, data}) => {
    if (!auth) {
      throw new HttpsError('unauthenticated', `${name} requires an ID token`);
    }
    const request = requestSchema.safeParse(data);
    if (!request.success) {
      throw new HttpsError('invalid-argument', z.prettifyError(request.error));
    }
    return handleCall({...createServerContext(), uid: auth.uid}, request.data);
  });
}

/** Events can arrive more than once and in any order, so `handleChange` must be idempotent. */
export function bindDocumentTrigger(
  document: string,
  handleChange: (
    context: ServerContext,
    change: DocumentChange,
  ) => Promise<void>,
): ReturnType<typeof onDocumentWritten<string>> {
  return onDocumentWritten({document, retry: true}, ({data}) =>
    handleChange(createServerContext(), {
      before: data?.before.data(),
      after: data?.after.data(),
    }),
  );
}
