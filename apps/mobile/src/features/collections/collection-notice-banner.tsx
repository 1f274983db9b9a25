import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useUserServices } from '../../services-context';
import { Banner } from '../../ui/banner';
import { describeError } from '../../ui/describe-error';

export const CollectionNoticeBanner = observer(function CollectionNoticeBanner({
  packId,
}: {
  packId: string;
}): ReactNode {
  const { collections } = useUserServices();
  const notice = collections.notices.find((candidate) => candidate.packId === packId);
  if (!notice) return null;
  return (
    <Banner
      tone="caution"
      title={`Not added to “${notice.collectionName}”`}
      message={describeError(notice.reason)}
      action={{ label: 'OK', onPress: () => collections.dismissNotice(packId) }}
    />
  );
});
