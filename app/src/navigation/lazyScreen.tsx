import { type ComponentType, lazy, Suspense, useState } from 'react';

type LazyScreen<Props> = ComponentType<Props> & {
  preload(): Promise<unknown>;
};

/**
 * Like React's `lazy`, but a preloaded screen renders at once: React holds
 * back whatever has suspended, however briefly, for 300 ms.
 */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): LazyScreen<Props> {
  let loaded: ComponentType<Props> | undefined;

  async function preload() {
    loaded = await load();
    return { default: loaded };
  }

  function Loader(props: Props) {
    const [Content] = useState<ComponentType<Props>>(
      () => loaded ?? lazy(preload),
    );
    return (
      <Suspense>
        <Content {...props} />
      </Suspense>
    );
  }

  return Object.assign(Loader, { preload });
}
