import type { Link } from '@photo-proof/api';
import { formatCount } from '@photo-proof/protocol/presentation';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Footer } from '../../ui/footer';
import { Header } from '../../ui/header';
import { UNTITLED_PACK } from '../../ui/pack-text';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { StaleNotice } from '../../ui/stale-notice';
import { LinkRow } from './link-row';
import type { ShareSource } from './share-source';

interface LinkListProps {
  source: ShareSource;
  isStale: boolean;
  describeScope: (link: Link) => string;
  onCreate: () => void;
  /** Shown above the list. */
  children?: ReactNode;
}

export function LinkList({ source, isStale, describeScope, onCreate, children }: LinkListProps): ReactNode {
  const newestFirst = [...source.links].reverse();
  return (
    <Screen>
      <Header overline={source.name ?? UNTITLED_PACK} title="Links" />
      <FlatList
        data={newestFirst}
        keyExtractor={(link) => link.slug}
        renderItem={({ item }) => (
          <LinkRow link={item} scope={describeScope(item)} onRevoked={source.refresh} />
        )}
        ListHeaderComponent={
          <>
            {isStale && <StaleNotice onRefresh={source.refresh} />}
            {children}
            {newestFirst.length > 0 && (
              <Section
                title={formatCount(newestFirst.length, 'live link')}
                description="Anyone who has a link can open it. Give each recipient their own, and you can revoke one without affecting the others."
              />
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="unlink"
            title="No links"
            message="Create one for each person who should see this."
          />
        }
        contentContainerStyle={{ flexGrow: 1 }}
      />
      <Footer>
        <Button icon="plus" label="Create link" onPress={onCreate} />
      </Footer>
    </Screen>
  );
}
