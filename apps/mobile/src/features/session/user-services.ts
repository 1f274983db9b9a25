import type { UserApi } from '../../api/user-api';
import { subscribeToAbort } from '../../concurrency/abort-signals';
import { listDeviceKeys } from '../../database/device-keys';
import { readUserData, type User } from '../../database/users';
import { CameraStore } from '../camera/camera-store';
import { loadGuideImages, watchGuideImages } from '../camera/guide-images';
import { LocationTracker } from '../camera/location-tracker';
import { planRetake, type RetakePlan } from '../camera/plan-retake';
import { CollectionStore } from '../collections/collection-store';
import { DeviceKeyStore } from '../device-keys/device-key-store';
import { watchExpiryDates } from '../expiry-alerts/expiry-alerts';
import { PackDetailStore } from '../pack-detail/pack-detail-store';
import { SealingQueue } from '../sealing/sealing-queue';
import { UnsealedPackStore } from '../sealing/unsealed-pack-store';
import { fetchExpiringPacks } from '../vault/fetch-pack-page';
import { ImageCache } from '../vault/image-cache';
import { PackCache } from '../vault/pack-cache';
import { VaultStore } from '../vault/vault-store';
import { AccountStore } from './account-store';
import type { UserContext } from './user-context';

/** The stores of one signed-in account. */
export interface UserServices {
  user: User;
  api: UserApi;
  account: AccountStore;
  deviceKey: DeviceKeyStore;
  unsealedPacks: UnsealedPackStore;
  sealingQueue: SealingQueue;
  vault: VaultStore;
  collections: CollectionStore;
  getCamera: (packId: string) => CameraStore;
  getPackDetail: (packId: string) => PackDetailStore;
  planRetake: (packId: string) => Promise<RetakePlan>;
  /** Sends what is pending and refreshes what is cached. Never rejects. */
  synchronize: () => Promise<void>;
}

/** Reads only the phone's storage. */
export async function createUserServices(user: User, context: UserContext): Promise<UserServices> {
  const { ports, api, serverClock, signal } = context;
  const userData = await readUserData(ports.database, user.id);
  const account = new AccountStore(context, userData);
  const deviceKey = new DeviceKeyStore(context, await listDeviceKeys(ports.database, user.id));
  const locationTracker = new LocationTracker(ports);
  const images = new ImageCache(context);
  const packCache = new PackCache(context, images);
  const collections = new CollectionStore(context, packCache, userData.collections);
  const unsealedPacks = new UnsealedPackStore(context, { deviceKey, collections, images });
  await Promise.all([packCache.load(), collections.load(), unsealedPacks.load()]);

  const stores = { account, collections, deviceKey, images, locationTracker, packCache, unsealedPacks };
  await loadGuideImages(context, stores);
  const sealingQueue = new SealingQueue(context, stores);
  const vault = new VaultStore(context, stores);
  const getCamera = memoizeByPackId(
    (packId) => new CameraStore(context, stores, unsealedPacks.require(packId)),
  );

  async function synchronize(): Promise<void> {
    await Promise.all([
      sealingQueue.resume(),
      serverClock.sync(),
      deviceKey.synchronize(),
      account.refresh(),
      collections.refresh(),
      vault.refresh().then(() => fetchExpiringPacks(context, packCache)),
      ...unsealedPacks.listByState('capturing').map((pack) => getCamera(pack.id).recoverCaptures()),
    ]);
  }

  for (const source of [ports.network, ports.appFocus]) {
    const unsubscribe = source.subscribe((isAvailable) => {
      if (isAvailable) void synchronize();
    });
    subscribeToAbort(signal, unsubscribe);
  }
  watchExpiryDates(context, packCache);
  watchGuideImages(context, stores);

  return {
    user,
    api,
    account,
    deviceKey,
    unsealedPacks,
    sealingQueue,
    vault,
    collections,
    getCamera,
    getPackDetail: memoizeByPackId((packId) => new PackDetailStore(context, stores, packId)),
    planRetake: (packId) => planRetake(context, stores, packId),
    synchronize,
  };
}

function memoizeByPackId<Store>(createStore: (packId: string) => Store): (packId: string) => Store {
  const stores = new Map<string, Store>();
  return (packId) => {
    const store = stores.get(packId) ?? createStore(packId);
    stores.set(packId, store);
    return store;
  };
}
