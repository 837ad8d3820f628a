import { createContext, useContext } from 'react';

/** Resolves to true once the viewer has a name to act under, and to false if they decline. */
type EnsureAuthor = () => Promise<boolean>;

export const EnsureAuthorContext = createContext<EnsureAuthor>(
  async () => true,
);

/** Await it before a comment or decision. A share asks its guest for a name here. */
export function useEnsureAuthor(): EnsureAuthor {
  return useContext(EnsureAuthorContext);
}
