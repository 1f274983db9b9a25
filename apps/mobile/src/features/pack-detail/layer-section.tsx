import type { PackDetail } from '@photo-proof/api';
import { LAYER_STATUS_TITLES, LAYER_TEXT, VERDICT_TITLES } from '@photo-proof/protocol/presentation';
import type { LayerStatus, Verdict } from '@photo-proof/protocol/signing';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/banner';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { StatusLabel, type Status } from '../../ui/status-label';
import { Text } from '../../ui/text';

type Appearance = Omit<Status, 'label'>;

const LAYER_APPEARANCES: Record<LayerStatus, Appearance> = {
  pass: { tone: 'pass', icon: 'check' },
  fail: { tone: 'fail', icon: 'cross' },
  absent: { tone: 'neutral', icon: 'dash' },
};

const VERDICT_APPEARANCES: Record<Verdict, Appearance> = {
  verified: LAYER_APPEARANCES.pass,
  caution: { tone: 'caution', icon: 'warning' },
  incomplete: LAYER_APPEARANCES.absent,
  failed: LAYER_APPEARANCES.fail,
};

export function VerdictBanner({ detail: { verdict, warnings } }: { detail: PackDetail }): ReactNode {
  if (verdict === null) return null;
  const message = warnings.map((warning) => warning.detail).join('\n');
  return (
    <Banner
      {...VERDICT_APPEARANCES[verdict]}
      title={`At sealing: ${VERDICT_TITLES[verdict]}`}
      message={message || undefined}
    />
  );
}

export function LayerSection({ detail }: { detail: PackDetail }): ReactNode {
  return (
    <Section
      title="Five layers"
      description="These are the server's results at sealing time. The verify page checks everything again each time it opens."
    >
      {detail.layer_results.map(({ layer, status, detail: layerDetail }) => (
        <Row
          key={layer}
          accessible
          aria-label={`${LAYER_TEXT[layer].title}: ${LAYER_STATUS_TITLES[status]}`}
          accessibilityHint={layerDetail}
        >
          <View style={styles.heading}>
            <Text variant="strong">{LAYER_TEXT[layer].title}</Text>
            <StatusLabel isFilled {...LAYER_APPEARANCES[status]} label={LAYER_STATUS_TITLES[status]} />
          </View>
          <Text variant="secondary" color="textMuted">
            {layerDetail}
          </Text>
        </Row>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
});
