/** A port call as text: 'POST /packs/<id>/seal' for a request, else its name, such as 'files.write'. */
export function describeCall({ name, args }) {
  return name === 'fetch' ? `${args[0].method} ${new URL(args[0].url).pathname}` : name;
}

/** Routes the calls whose description matches `pattern` through `handler`. Returns a function that ends this. */
export function interceptCalls(phone, pattern, handler) {
  const next = phone.intercept;
  let isActive = true;
  phone.intercept = async (call, proceed) =>
    isActive && describeCall(call).match(pattern)
      ? handler(call, () => next(call, proceed))
      : next(call, proceed);
  return () => (isActive = false);
}

export function interceptNextCall(phone, pattern, handler) {
  const stop = interceptCalls(phone, pattern, (call, proceed) => {
    stop();
    return handler(call, proceed);
  });
}

/** Returns an array that receives each matching call. */
export function recordCalls(phone, pattern) {
  const calls = [];
  interceptCalls(phone, pattern, (call, proceed) => {
    calls.push(call);
    return proceed();
  });
  return calls;
}

/** Blocks the matching calls until `release`. */
export function blockCalls(phone, pattern) {
  const calls = [];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  interceptCalls(phone, pattern, async (call, proceed) => {
    calls.push(call);
    await released;
    return proceed();
  });
  return { calls, release };
}

/** A handler that fails a call before it has any effect. */
export async function failCall() {
  throw new Error('injected failure');
}

/** A handler that fails a call after it has taken effect. */
export async function dropResponse(_call, proceed) {
  await proceed();
  throw new Error('injected connection reset');
}
