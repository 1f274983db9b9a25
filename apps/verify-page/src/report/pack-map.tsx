import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import type { PackCheck } from '../checking/pack-check';

export function PackMap({ check }: { check: PackCheck }): JSX.Element | null {
  const [hasFailed, setHasFailed] = useState(false);
  const { link, captures } = check;
  if (!link || hasFailed || captures.every(({ record }) => record.lat === null)) return null;

  // The server renders the map on request, which would delay the first originals.
  const isDeferred = check.pendingStatus.value === 'checking' && !check.signatureReport.value;
  return (
    <figure class="map">
      <div>
        {!isDeferred && (
          <img
            loading="lazy"
            src={`${link.base_path}/map.png`}
            alt="Map of the positions listed with the captures"
            onError={() => setHasFailed(true)}
          />
        )}
      </div>
      <figcaption class="muted">
        Drawn by our server from the captures’ coordinates. The map is not sealed.
      </figcaption>
    </figure>
  );
}
