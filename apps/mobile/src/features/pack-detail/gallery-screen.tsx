import { describeCaptureTime, describeLocation, getCaptureLabel } from '@photo-proof/protocol/presentation';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Footer } from '../../ui/footer';
import { Header } from '../../ui/header';
import { MediaViewer } from '../../ui/media-viewer';
import { UNTITLED_PACK } from '../../ui/pack-text';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { MAX_FIXED_FONT_SCALE } from '../../ui/theme';
import { MissingPack } from './missing-pack';
import { usePackDetail } from './use-pack-detail';

export const GalleryScreen = observer(function GalleryScreen({ route }: ScreenProps<'Gallery'>): ReactNode {
  const store = usePackDetail(route.params.packId);
  const [position, setPosition] = useState(route.params.position);
  const record = store.captures[position]?.record;
  if (!store.detail || !record) return <MissingPack store={store} />;

  const time = describeCaptureTime(record, store.detail.sealed_at);
  const items = store.captures.map(
    ({ record: { kind }, thumbnailUri, previewUri, originalUrl }, itemPosition) => ({
      kind,
      label: getCaptureLabel(kind, itemPosition + 1),
      uri: previewUri,
      thumbnailUri,
      originalUri: store.isStale ? null : originalUrl,
    }),
  );

  return (
    <Screen>
      <Header
        overline={store.detail.title ?? UNTITLED_PACK}
        title={getCaptureLabel(record.kind, position + 1)}
      />
      <MediaViewer items={items} position={position} onPositionChange={setPosition} />
      <Footer>
        <Stack gap={2}>
          {record.caption !== null && (
            <Text maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>{record.caption}</Text>
          )}
          <Text variant="secondary" color="textMuted" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {time.text}
          </Text>
          {time.note !== null && (
            <Text variant="secondary" color="textMuted" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
              {time.note}
            </Text>
          )}
          <Text variant="mono" color="textMuted" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {describeLocation(record)}
          </Text>
        </Stack>
      </Footer>
    </Screen>
  );
});
