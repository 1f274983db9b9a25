import { formatDate } from '@photo-proof/protocol/presentation';
import { Download, FileArchive, FileBraces, FileText, Scale, type LucideIcon } from 'lucide-preact';
import type { JSX } from 'preact';
import type { PackCheck } from '../checking/pack-check';
import { Section } from '../ui/section';
import { getBrowserPaperSize } from './paper-size';

interface DownloadsProps {
  linkPath: string;
  packs: PackCheck[];
}

interface DownloadRowProps {
  Icon: LucideIcon;
  title: string;
  description: string;
  href: string;
}

export function Downloads({ linkPath, packs }: DownloadsProps): JSX.Element {
  const paper = getBrowserPaperSize(navigator.language);
  const [earliestExpiry] = packs.flatMap(({ link }) => link?.available_until ?? []).sort();
  return (
    <Section title="Keep a copy" id="downloads">
      {earliestExpiry && (
        <p class="muted">
          {packs.length === 1 ? 'This pack is kept' : 'All of these packs are kept'} until{' '}
          {formatDate(earliestExpiry)}, but the sender can end this link sooner. A downloaded zip{' '}
          <a href="/verify">can be checked at any time</a>.
        </p>
      )}
      <ul class="rows downloads">
        <DownloadRow
          Icon={FileText}
          title="PDF report"
          description="To attach to a claim or to print"
          href={`${linkPath}/report.pdf?paper=${paper}`}
        />
        <DownloadRow
          Icon={FileArchive}
          title="Zip of originals"
          description="Every file with its proof"
          href={`${linkPath}/pack.zip`}
        />
        <DownloadRow
          Icon={Scale}
          title="Court bundle"
          description="Originals, exhibits, a verifier and a draft declaration"
          href={`${linkPath}/court-bundle.zip?paper=${paper}`}
        />
        {packs.map(
          ({ link, title }) =>
            link && (
              <DownloadRow
                key={link.base_path}
                Icon={FileBraces}
                title="Pack JSON"
                description={packs.length === 1 ? 'The signed records, for an expert' : title}
                href={`${link.base_path}/pack.json`}
              />
            ),
        )}
      </ul>
    </Section>
  );
}

function DownloadRow({ Icon, title, description, href }: DownloadRowProps): JSX.Element {
  return (
    <li>
      <a href={href} download>
        <Icon strokeWidth={1.5} />
        <span>
          <strong>{title}</strong> <span class="muted">{description}</span>
        </span>
        <Download size={20} />
      </a>
    </li>
  );
}
