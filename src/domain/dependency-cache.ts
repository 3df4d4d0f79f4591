interface CacheEntry<Value> {
  dependencies: readonly unknown[];
  value: Value;
}

/** Caches one value for each owner and key, until a dependency changes identity. */
export class DependencyCache<Value> {
  private readonly entriesByOwner = new WeakMap<object, Map<string, CacheEntry<Value>>>();

  getOrCompute(
    owner: object,
    key: string,
    dependencies: readonly unknown[],
    computeValue: () => Value,
  ): Value {
    const entries = this.entriesByOwner.get(owner) ?? new Map<string, CacheEntry<Value>>();
    this.entriesByOwner.set(owner, entries);

    const entry = entries.get(key);
    const isCurrent =
      entry?.dependencies.length === dependencies.length &&
      entry.dependencies.every((dependency, index) => dependency === dependencies[index]);
    if (isCurrent) return entry.value;

    const value = computeValue();
    entries.set(key, { dependencies, value });
    return value;
  }
}
