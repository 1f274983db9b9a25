import { describeUnsealedDetails } from '@photo-proof/protocol/presentation';
import type { JSX } from 'preact';
import type { PackCheck } from '../checking/pack-check';
import { Gallery } from '../gallery/gallery';
import { Disclosure } from '../ui/disclosure';
import { Section } from '../ui/section';
import { CheckList } from './check-list';
import { LayerList } from './layer-list';
import { PackFacts } from './pack-facts';
import { PackMap } from './pack-map';
import { TrustBasis } from './trust-basis';

export function PackReport({ check }: { check: PackCheck }): JSX.Element {
  const report = check.report.value;
  const unsealedNotice = report && describeUnsealedDetails(report);
  const layersId = `layers-${check.pack.manifest.pack_id}`;
  return (
    <>
      <Gallery
        check={check}
        aside={
          <a class="screen-only" href={`#${layersId}`}>
            Skip to the checks
          </a>
        }
      />
      <Section title="Five layers of proof" id={layersId}>
        <LayerList check={check} />
        {report && (
          <div class="rows disclosures">
            <Disclosure title="What this does and does not prove">
              <TrustBasis pack={check.pack} report={report} />
            </Disclosure>
            <Disclosure title={`Every check (${report.layers.flatMap(({ checks }) => checks).length})`}>
              <CheckList report={report} />
            </Disclosure>
          </div>
        )}
        {report && (
          <div class="print-only">
            <TrustBasis pack={check.pack} report={report} />
          </div>
        )}
      </Section>
      <Section title="About this pack">
        {unsealedNotice && (
          <p class="notice fail">
            <strong>Not proven.</strong> {unsealedNotice}
          </p>
        )}
        <div class="about">
          <PackMap check={check} />
          <PackFacts check={check} />
        </div>
      </Section>
    </>
  );
}
