export type Unsubscribe = () => void;

export type Listener<Value> = (value: Value) => void;

/** Receives a live server query. Each `onData` call carries the whole result, never a cached one. */
export interface Observer<Value> {
  onData: Listener<Value>;
  /** The subscription has ended and delivers no more data. */
  onError: Listener<Error>;
}
