import { getCaptureLabel } from '@photo-proof/protocol/presentation';
import { TEXT_LIMITS } from '@photo-proof/protocol/signing';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/use-action';
import type { ScreenProps } from '../../navigation/routes';
import { useUserServices } from '../../services-context';
import { ButtonRow } from '../../ui/button-row';
import { useConfirmation } from '../../ui/confirmation';
import { Footer } from '../../ui/footer';
import { Header } from '../../ui/header';
import { MediaViewer } from '../../ui/media-viewer';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextDialog } from '../../ui/text-dialog';

export const CaptureReviewScreen = observer(function CaptureReviewScreen({
  navigation,
  route,
}: ScreenProps<'CaptureReview'>): ReactNode {
  const store = useUserServices().getCamera(route.params.packId);
  const requestConfirmation = useConfirmation();
  const [position, setPosition] = useState(route.params.position);
  const [isEditingCaption, setIsEditingCaption] = useState(false);
  const item = store.items[position];

  const discardCapture = useAction("Couldn't discard it", async () => {
    if (!item) return;
    const isConfirmed = await requestConfirmation({
      title: `Discard this ${item.kind}?`,
      message: "It is removed from the pack and can't be brought back.",
      confirmLabel: 'Discard',
      dismissLabel: 'Keep',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.discard(item.index);
    if (navigation.isFocused()) navigation.goBack();
  });

  if (!item) return <Screen />;
  const isSaving = item.status === 'saving';
  return (
    <Screen>
      <Header overline="Review" title={getCaptureLabel(item.kind, position + 1)} />
      <MediaViewer
        items={store.items.map(({ kind, uri, thumbnailUri }, itemPosition) => ({
          kind,
          uri,
          thumbnailUri,
          originalUri: uri,
          label: getCaptureLabel(kind, itemPosition + 1),
        }))}
        position={position}
        onPositionChange={setPosition}
      />
      <Footer>
        {item.caption !== null && <Text numberOfLines={3}>{item.caption}</Text>}
        <ButtonRow
          buttons={[
            {
              variant: 'secondary',
              icon: 'trash',
              label: 'Discard',
              onPress: discardCapture.run,
            },
            {
              icon: 'edit',
              label: item.caption === null ? 'Add caption' : 'Edit caption',
              isDisabled: isSaving,
              onPress: () => setIsEditingCaption(true),
            },
          ]}
        />
      </Footer>
      {isEditingCaption && (
        <TextDialog
          title={`What does this ${item.kind} show?`}
          field={{
            label: 'Caption',
            multiline: true,
            submitBehavior: 'blurAndSubmit',
            characterLimit: TEXT_LIMITS.caption,
          }}
          initialText={item.caption ?? ''}
          submitLabel="Save"
          onSubmit={(caption) => store.setCaption(item.index, caption)}
          onClose={() => setIsEditingCaption(false)}
        />
      )}
    </Screen>
  );
});
