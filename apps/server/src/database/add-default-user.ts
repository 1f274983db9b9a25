import { userInfo } from 'node:os';

/** Like psql, defaults to the operating system's user. pg reads only `$USER`, which containers leave unset. */
export function addDefaultUser(databaseUrl: string): string {
  if (process.env.PGUSER || !URL.canParse(databaseUrl)) return databaseUrl;
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user')) url.searchParams.set('user', userInfo().username);
  return url.href;
}
