/** Resolves to the value of `promise`, or to `null` if it rejects or `timeoutMs` elapses first. */
export const resolveWithin = <Value>(promise: Promise<Value>, timeoutMs: number) =>
  new Promise<Value | null>((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    promise.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
