import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from '../../hooks/use-action';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import type { ScreenProps } from '../../navigation/routes';
import { useServices, useUserServices } from '../../services-context';
import { Button } from '../../ui/button';
import { FormError } from '../../ui/form-error';
import { Header } from '../../ui/header';
import { UNTITLED_PACK } from '../../ui/pack-text';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Stack } from '../../ui/stack';
import { TextField } from '../../ui/text-field';
import { CaptureSelector } from './capture-selector';
import { cleanLinkLabel, LINK_LABEL_FIELD } from './link-label';

export const NewPackLinkScreen = observer(function NewPackLinkScreen({
  navigation,
  route,
}: ScreenProps<'NewPackLink'>): ReactNode {
  const { packId } = route.params;
  const { shareSheet } = useServices().ports;
  const { api, getPackDetail } = useUserServices();
  const store = getPackDetail(packId);
  const [selectedIndexes, setSelectedIndexes] = useState(() =>
    store.captures.map(({ record }) => record.index),
  );
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitted },
  } = useForm({ defaultValues: { label: '' } });
  const isSelectionEmpty = selectedIndexes.length === 0;
  useDiscardGuard(isDirty);

  const createLink = useAction("Couldn't create the link", async ({ label }: { label: string }) => {
    if (isSelectionEmpty) return;
    const link = await api.createPackLink(packId, {
      label: cleanLinkLabel(label),
      capture_indexes: selectedIndexes.length === store.captures.length ? null : selectedIndexes,
    });
    await store.refresh();
    if (!navigation.isFocused()) return;
    navigation.popTo('PackLinks', { packId });
    await shareSheet.shareText(link.verify_url);
  });

  return (
    <ScrollScreen
      header={<Header overline={store.detail?.title ?? UNTITLED_PACK} title="New link" />}
      footer={
        <>
          <FormError message={isSubmitted && isSelectionEmpty ? 'Choose at least one capture.' : null} />
          <Button
            icon="share"
            label="Create and share"
            isBusy={createLink.isRunning}
            onPress={handleSubmit(createLink.run)}
          />
        </>
      }
    >
      <Stack isPadded style={{ paddingBottom: 0 }}>
        <TextField control={control} name="label" {...LINK_LABEL_FIELD} />
      </Stack>
      <CaptureSelector
        captures={store.captures}
        selectedIndexes={selectedIndexes}
        onChange={setSelectedIndexes}
      />
    </ScrollScreen>
  );
});
