type Members = Record<PropertyKey, unknown>;

/**
 * Returns a stand-in for a native object. A member that `members` lacks is another inert object, which
 * can be called and constructed. By Expo's convention a name that ends in "Async" returns a promise.
 */
export function createInertObject(members: Members = {}, name = ''): Members {
  function invoke(): unknown {
    if (name.endsWith('Async')) return Promise.resolve(null);
    // Worklets stores what its factories return in a WeakMap, whose keys must be objects.
    return /^(create|make|getUI)/.test(name) ? {} : undefined;
  }

  const proxy = new Proxy(invoke, {
    get(target, key) {
      if (key === 'prototype') return target.prototype;
      if (key === Symbol.toPrimitive) return () => name;
      // With a "then", a promise that resolves to this object would never settle.
      if (typeof key === 'symbol' || key === 'then') return undefined;
      if (!Object.hasOwn(members, key)) members[key] = createInertObject({}, key);
      return members[key];
    },
    set: (_target, key, value) => Reflect.set(members, key, value),
  });
  return proxy as unknown as Members;
}
