import { formatCount } from '@photo-proof/protocol/presentation';
import { TEXT_LIMITS } from '@photo-proof/protocol/signing';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/use-action';
import { useFocusRefresh } from '../../hooks/use-focus-refresh';
import { useOpenPage } from '../../hooks/use-open-page';
import type { ScreenProps } from '../../navigation/routes';
import { useServices, useUserServices } from '../../services-context';
import { ActionRow } from '../../ui/action-row';
import { useConfirmation } from '../../ui/confirmation';
import { Header } from '../../ui/header';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Section } from '../../ui/section';
import { TextDialog } from '../../ui/text-dialog';
import { TitleBlock, TitleBlockCell } from '../../ui/title-block';
import { getPlanTitle } from '../plan/current-plan';
import { DeleteAccountDialog } from './delete-account-dialog';

export const SettingsScreen = observer(function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactNode {
  const { session, ports } = useServices();
  const { apiUrl, appVersion, deviceModel } = ports.settings;
  const { user, account, deviceKey, unsealedPacks } = useUserServices();
  const openPage = useOpenPage();
  const requestConfirmation = useConfirmation();
  const [openDialog, setOpenDialog] = useState<'name' | 'deletion' | null>(null);
  useFocusRefresh(account.refresh);

  const signOut = useAction("Couldn't sign out", async () => {
    const unsealedCount = unsealedPacks.packs.length;
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message:
        unsealedCount > 0
          ? `${formatCount(unsealedCount, 'unsealed pack')} will stay on this phone until you sign in again as ${user.email}.`
          : "You'll need a connection to sign in again.",
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await session.signOut();
  });

  return (
    <ScrollScreen header={<Header title="Settings" />}>
      <TitleBlock>
        <TitleBlockCell label="Account e-mail" value={user.email} />
      </TitleBlock>
      <ActionRow
        icon="user"
        title="Your name"
        description={account.capturerName ?? 'Optional. Shown on the packs you seal.'}
        onPress={() => setOpenDialog('name')}
      />
      <ActionRow
        icon="card"
        title="Plan"
        description={account.details ? getPlanTitle(account.details) : undefined}
        onPress={() => navigation.navigate('Plan')}
      />

      <Section title="This phone">
        <TitleBlock>
          <TitleBlockCell
            isFullWidth
            isMono
            label="Device key fingerprint"
            value={deviceKey.fingerprint?.match(/.{8}/g)?.join(' ') ?? 'No key yet. Connect to create one.'}
          />
          <TitleBlockCell label="Model" value={deviceModel} />
          <TitleBlockCell label="App version" value={appVersion} />
        </TitleBlock>
      </Section>

      <Section title="About">
        <ActionRow
          icon="document"
          title="Public protocol"
          description="How anyone can check a pack without us."
          onPress={() => openPage(`${apiUrl}/protocol`)}
        />
        <ActionRow icon="shield" title="Privacy" onPress={() => openPage(`${apiUrl}/privacy`)} />
      </Section>

      <Section title="Account">
        <ActionRow icon="signOut" title="Sign out" onPress={signOut.run} />
        <ActionRow
          isDestructive
          icon="trash"
          title="Delete account"
          onPress={() => setOpenDialog('deletion')}
        />
      </Section>

      {openDialog === 'name' && (
        <TextDialog
          title="Your name"
          message="It is sealed into your next packs, and their reports mark it as self-declared. Leave it empty to show no name."
          field={{
            label: 'Name',
            autoComplete: 'name',
            autoCapitalize: 'words',
            characterLimit: TEXT_LIMITS.capturerName,
          }}
          initialText={account.capturerName ?? ''}
          submitLabel="Save"
          onSubmit={account.setCapturerName}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'deletion' && <DeleteAccountDialog onClose={() => setOpenDialog(null)} />}
    </ScrollScreen>
  );
});
