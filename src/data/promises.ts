/** Resolves to false instead of rejecting, for an operation whose failure has one handling whatever its cause. */
export function isFulfilled(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}
