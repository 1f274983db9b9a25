import { describeTrustBasis, type VerifiedPack } from '@photo-proof/protocol/presentation';
import type { JSX } from 'preact';

export function TrustBasis(verifiedPack: VerifiedPack): JSX.Element {
  const { proved, serverAsserted, notProved } = describeTrustBasis(verifiedPack);
  return (
    <div class="trust-basis">
      <FactList title="Your browser proved" facts={proved} />
      <FactList title="Rests on Photo Proof’s word" facts={serverAsserted} />
      <FactList title="No layer proves" facts={notProved} />
    </div>
  );
}

function FactList({ title, facts }: { title: string; facts: string[] }): JSX.Element | null {
  if (facts.length === 0) return null;
  return (
    <section>
      <h3 class="label">{title}</h3>
      <ul>
        {facts.map((fact) => (
          <li key={fact}>{fact}</li>
        ))}
      </ul>
    </section>
  );
}
