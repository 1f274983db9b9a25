import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { compareDigest, hashCandidate, type CandidateDigest } from '../checking/compare-file';
import type { PackCheck } from '../checking/pack-check';
import type { LocalFile } from '../sources/local-files';
import { DropZone } from '../ui/drop-zone';
import { FileButton } from '../ui/file-button';
import { Section } from '../ui/section';
import { STATUS_STYLES } from '../ui/status';

interface Candidate {
  file: File;
  digest: CandidateDigest;
}

export function FileComparison({ packs }: { packs: PackCheck[] }): JSX.Element {
  const [candidate, setCandidate] = useState<Candidate | null>(null);

  function compareFiles([first]: LocalFile[]): void {
    if (!first) return;
    const { file } = first;
    setCandidate({ file, digest: 'pending' });
    void hashCandidate(file).then((digest) =>
      setCandidate((latest) => (latest?.file === file ? { file, digest } : latest)),
    );
  }

  return (
    <Section title="Is this the same photo?">
      <p class="muted">
        Were you sent one of these some other way? Compare it with the sealed files. It stays on your device.
      </p>
      <DropZone onFiles={compareFiles}>
        {/* No `accept`: with an image type, phones open a photo picker that may re-encode the file. */}
        <FileButton label="Choose a file to compare" onFiles={compareFiles} />
        <p class="muted pointer-only">or drop it here</p>
      </DropZone>
      <div role="status" aria-label="Comparison">
        {candidate && <ComparisonNotice candidate={candidate} packs={packs} />}
      </div>
    </Section>
  );
}

function ComparisonNotice({ candidate, packs }: { candidate: Candidate; packs: PackCheck[] }): JSX.Element {
  const { status, answer, explanation } = compareDigest(candidate.digest, packs);
  const { tone, Icon } = STATUS_STYLES[status];
  return (
    <div class={`notice with-icon ${tone}`}>
      <Icon size={20} />
      <div>
        <p>
          <strong>{answer}</strong> {explanation}
        </p>
        <p class="muted mono">{candidate.file.name}</p>
      </div>
    </div>
  );
}
