/** Defers `create` to the first call, which keeps look-up tables out of the app's start-up time. */
export function createLazyValue<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}
