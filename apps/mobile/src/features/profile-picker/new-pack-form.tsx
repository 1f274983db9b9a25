import { profileSchema, TEXT_LIMITS } from '@photo-proof/protocol/signing';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useAppNavigation } from '../../navigation/routes';
import { useUserServices } from '../../services-context';
import { ActionRow } from '../../ui/action-row';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { PROFILE_NAMES } from '../../ui/pack-text';
import { RadioRow } from '../../ui/radio-row';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Section } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { TextField } from '../../ui/text-field';
import type { RetakePlan } from '../camera/plan-retake';
import { CollectionPicker } from '../collections/collection-picker';
import type { CollectionChoice } from '../collections/collection-store';
import { useAudienceConfirmation } from '../collections/use-audience-confirmation';
import { describeProfile } from './describe-profile';

interface NewPackFormProps {
  heading: string;
  initialCollection: CollectionChoice | null;
  retake?: RetakePlan;
  /** Shown above the form. */
  children?: ReactNode;
}

export function NewPackForm({ heading, initialCollection, retake, children }: NewPackFormProps): ReactNode {
  const navigation = useAppNavigation();
  const { unsealedPacks } = useUserServices();
  const confirmAudience = useAudienceConfirmation();
  const [profile, setProfile] = useState(retake?.profile ?? 'standard');
  const [collection, setCollection] = useState(initialCollection);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { title: retake ? 'Follow-up visit' : '', note: '' },
  });
  useDiscardGuard(formState.isDirty);

  const startPack = useAction("Couldn't start the pack", async (text: { title: string; note: string }) => {
    // An earlier pack that is in no collection joins the same one.
    const sharedContent = retake?.collection === null ? 'this pack and the earlier one' : undefined;
    if (collection && !(await confirmAudience(collection, sharedContent))) return;
    const packId = await unsealedPacks.start({ ...text, profile, collection, retake });
    if (navigation.isFocused()) navigation.replace('Camera', { packId });
  });

  return (
    <ScrollScreen
      header={<Header title={heading} />}
      footer={
        <Button
          label="Continue"
          icon="camera"
          isBusy={startPack.isRunning}
          onPress={handleSubmit(startPack.run)}
        />
      }
    >
      {children}
      <Section title="Capture profile">
        <View role="radiogroup">
          {profileSchema.options.map((option) => (
            <RadioRow
              key={option}
              title={PROFILE_NAMES[option]}
              description={describeProfile(option)}
              isSelected={option === profile}
              onSelect={() => setProfile(option)}
            />
          ))}
        </View>
      </Section>
      <Stack isPadded style={{ paddingBottom: 0, paddingTop: 24 }}>
        <TextField
          control={control}
          name="title"
          label="Title (optional)"
          placeholder="Address, claim or job"
          selectTextOnFocus={!formState.dirtyFields.title}
          characterLimit={TEXT_LIMITS.title}
        />
        <TextField
          multiline
          control={control}
          name="note"
          label="Note (optional)"
          hint="Title and note are sealed with the photos and can't be changed later."
          characterLimit={TEXT_LIMITS.note}
        />
      </Stack>
      <Section title="Collection (optional)">
        <ActionRow
          icon="collection"
          title={collection?.name ?? 'No collection'}
          onPress={() => setIsPickerOpen(true)}
        />
      </Section>
      {isPickerOpen && (
        <CollectionPicker
          selected={collection}
          onSelect={setCollection}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
