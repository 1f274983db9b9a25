import {
  type Account,
  accountSchema,
  type ArchivalQuote,
  archivalQuotesResponseSchema,
  challengeResponseSchema,
  type Checkout,
  type CheckoutRequest,
  checkoutSchema,
  type CollectionDetail,
  collectionDetailSchema,
  type CollectionLinkRequest,
  collectionListSchema,
  type CollectionSummary,
  collectionSummarySchema,
  type DeviceKeyRequest,
  deviceKeyResponseSchema,
  type Link,
  linkSchema,
  type PackDetail,
  packDetailSchema,
  type PackLinkRequest,
  type PackList,
  type PackListQuery,
  packListSchema,
  type PlanOffer,
  planOffersResponseSchema,
  type SealResponse,
  sealResponseSchema,
  type UploadsResponse,
  uploadsResponseSchema,
} from '@photo-proof/api';
import type { Submission } from '@photo-proof/protocol/signing';
import type { SendRequest } from './http-client';
import { noContentSchema } from './parse-response';

/** The routes of a signed-in user. */
export interface UserApi {
  getAccount(): Promise<Account>;
  deleteAccount(): Promise<void>;
  createAttestationChallenge(): Promise<string>;
  /** Resolves to the key's id. */
  registerDeviceKey(request: DeviceKeyRequest): Promise<string>;

  submitPack(submission: Submission): Promise<UploadsResponse>;
  sealPack(packId: string, integrityToken: string | null): Promise<SealResponse>;
  listPacks(query: Partial<PackListQuery>): Promise<PackList>;
  getPack(packId: string): Promise<PackDetail>;
  deletePack(packId: string): Promise<void>;

  createPackLink(packId: string, request: PackLinkRequest): Promise<Link>;
  createCollectionLink(collectionId: string, request: CollectionLinkRequest): Promise<Link>;
  revokeLink(slug: string): Promise<void>;

  listCollections(): Promise<CollectionSummary[]>;
  getCollection(collectionId: string): Promise<CollectionDetail>;
  /** Creates or renames. */
  putCollection(collectionId: string, name: string): Promise<CollectionSummary>;
  deleteCollection(collectionId: string): Promise<void>;
  addCollectionPack(collectionId: string, packId: string): Promise<void>;
  removeCollectionPack(collectionId: string, packId: string): Promise<void>;

  getPlanOffers(): Promise<PlanOffer[]>;
  getArchivalQuotes(packId: string): Promise<ArchivalQuote[]>;
  createCheckout(request: CheckoutRequest): Promise<Checkout>;
}

export function createUserApi(send: SendRequest): UserApi {
  return {
    getAccount: () => send('GET', 'me', accountSchema),
    deleteAccount: () => send('DELETE', 'me', noContentSchema),
    createAttestationChallenge: async () =>
      (await send('POST', 'device-keys/challenges', challengeResponseSchema)).attestation_challenge,
    registerDeviceKey: async (json) =>
      (await send('POST', 'device-keys', deviceKeyResponseSchema, { json })).id,

    submitPack: (json) => send('PUT', `packs/${json.manifest.pack_id}`, uploadsResponseSchema, { json }),
    sealPack: (packId, integrityToken) =>
      send('POST', `packs/${packId}/seal`, sealResponseSchema, { json: { integrity_token: integrityToken } }),
    listPacks: (searchParams) => send('GET', 'packs', packListSchema, { searchParams }),
    getPack: (packId) => send('GET', `packs/${packId}`, packDetailSchema),
    deletePack: (packId) => send('DELETE', `packs/${packId}`, noContentSchema),

    createPackLink: (packId, json) => send('POST', `packs/${packId}/links`, linkSchema, { json }),
    createCollectionLink: (id, json) => send('POST', `collections/${id}/links`, linkSchema, { json }),
    revokeLink: (slug) => send('DELETE', `links/${slug}`, noContentSchema),

    listCollections: async () => (await send('GET', 'collections', collectionListSchema)).collections,
    getCollection: (id) => send('GET', `collections/${id}`, collectionDetailSchema),
    putCollection: (id, name) =>
      send('PUT', `collections/${id}`, collectionSummarySchema, { json: { name } }),
    deleteCollection: (id) => send('DELETE', `collections/${id}`, noContentSchema),
    addCollectionPack: (id, packId) => send('PUT', `collections/${id}/packs/${packId}`, noContentSchema),
    removeCollectionPack: (id, packId) =>
      send('DELETE', `collections/${id}/packs/${packId}`, noContentSchema),

    getPlanOffers: async () => (await send('GET', 'plans', planOffersResponseSchema)).offers,
    getArchivalQuotes: async (packId) =>
      (await send('GET', `packs/${packId}/archival-quotes`, archivalQuotesResponseSchema)).quotes,
    createCheckout: (json) => send('POST', 'checkouts', checkoutSchema, { json }),
  };
}
