function addStubMembers<Target extends object>(target: Target): Target {
  return new Proxy(target, {
    get(_target, key) {
      // With a "then", a promise that resolves to this object would never settle.
      const isMissing = typeof key === 'string' && key !== 'then' && !(key in target);
      if (isMissing) Reflect.set(target, key, createStubFunction(key));
      return Reflect.get(target, key);
    },
  });
}

/** Serves as a method, a class or a namespace, since a native member can be any of them. */
function createStubFunction(name: string): object {
  return addStubMembers(function invoke(): unknown {
    if (name.endsWith('Async')) return Promise.resolve(null);
    // Worklets stores what its factories return in a WeakMap, whose keys must be objects.
    return /^(create|make|getUI)/.test(name) ? {} : undefined;
  });
}

/** Returns a stand-in for a native object, in which every member that `members` lacks does nothing. */
export function createStubObject(members: object = {}): object {
  return addStubMembers(members);
}
