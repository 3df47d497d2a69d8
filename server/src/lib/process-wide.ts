/** One instance for the process. Next.js bundles routes apart, so module state is not shared. */
export function processWide<T>(name: string, create: () => T): T {
  const instances = globalThis as Record<symbol, T | undefined>;
  return (instances[Symbol.for(`miradouro.${name}`)] ??= create());
}
