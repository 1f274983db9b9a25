import { MAX_SEARCH_LENGTH, type PackList, type PackListQuery, type PackSummary } from '@photo-proof/api';
import { formatDate, getPackTitle } from '@photo-proof/protocol/presentation';
import type { VNode } from 'preact';
import { describePack } from '../retention/describe-pack';
import { Field } from './form-controls';

export type PackFilter = Pick<PackListQuery, 'cursor' | 'q' | 'expires_soon'>;

function getListPath(filter: PackFilter): string {
  const entries = Object.entries(filter).flatMap(([name, value]) => (value ? [[name, String(value)]] : []));
  return `/account?${new URLSearchParams(Object.fromEntries(entries))}#packs`;
}

function PackRow({ pack }: { pack: PackSummary }): VNode {
  const expiryDate = formatDate(pack.available_until);
  if (pack.state === 'expired') {
    return (
      <li class="row muted">
        Expired {expiryDate}: {describePack(pack)}
      </li>
    );
  }
  return (
    <li class="row">
      {pack.thumbnail_url && <img src={pack.thumbnail_url} alt="" width={56} height={56} loading="lazy" />}
      <div class="grow">
        <strong>{getPackTitle(pack)}</strong>
        <p class="muted">{describePack(pack)}</p>
        <p class="muted">Expires {expiryDate}</p>
      </div>
      <div class="actions">
        <a class="button" href={`/account/packs/${pack.id}/pack.zip`}>
          Download
        </a>
        <a class="button" href={`/account/packs/${pack.id}`}>
          Manage
        </a>
      </div>
    </li>
  );
}

export function PackListSection({ packList, filter }: { packList: PackList; filter: PackFilter }): VNode {
  const isFiltered = Object.values(filter).some(Boolean);
  if (packList.packs.length === 0 && !isFiltered) {
    return (
      <section class="stack">
        <h2>Your packs</h2>
        <p>No packs yet. Packs that you seal in the app appear here.</p>
      </section>
    );
  }
  return (
    <section class="stack" id="packs">
      <h2>{filter.expires_soon ? 'Packs that expire soon' : 'Your packs'}</h2>
      <form class="stack" action="/account#packs" role="search">
        <Field
          label="Title, note or caption"
          name="q"
          type="search"
          value={filter.q}
          maxlength={MAX_SEARCH_LENGTH}
        />
        <div class="actions">
          <button class="button">Search</button>
          {isFiltered ? (
            <a class="button" href="/account#packs">
              All packs
            </a>
          ) : (
            <a class="button" href={getListPath({ expires_soon: true })}>
              Expiring soon
            </a>
          )}
        </div>
      </form>
      {packList.packs.length === 0 ? (
        <p>No packs match.</p>
      ) : (
        <ul class="rows" aria-label="Packs">
          {packList.packs.map((pack) => (
            <PackRow pack={pack} />
          ))}
        </ul>
      )}
      {packList.next_cursor && (
        <a class="button" href={getListPath({ ...filter, cursor: packList.next_cursor })}>
          Older packs
        </a>
      )}
    </section>
  );
}
